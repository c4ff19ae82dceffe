import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {ReactNode} from 'react';
import {Banner} from '@/components/ui/banner';
import {Button} from '@/components/ui/button';
import {ProgressBar} from '@/components/ui/progress-bar';
import type {QueuedInspection} from '@/entities/inspection';
import {useFleetClock} from '@/shared/lib';
import {Screen} from '@/shared/ui/Screen';
import {useErrorToast} from '@/shared/ui/useErrorToast';
import {useOutboxItemActions} from '@/shared/ui/useOutboxItemActions';
import {getQueuedChecklist} from '../../model/queuedChecklist';
import {vanInWords} from '../../model/words';
import {ReportBody} from './ReportBody';

interface QueuedReportProps {
  queued: QueuedInspection;
  actions: ReactNode;
  onEdit: (refused: QueuedInspection) => Promise<void>;
}

export function QueuedReport({queued, actions, onEdit}: QueuedReportProps) {
  const {clientId, payload, parkedReason, progress} = queued;
  const {retryItem} = useOutboxItemActions(clientId);
  const clock = useFleetClock();
  const showError = useErrorToast();
  const editReport = () => onEdit(queued).catch(showError);

  return (
    <Screen
      title="Inspection"
      subtitle={`${vanInWords(payload.vanId)} · ${clock.dayAndTimeOf(payload.performedAt)}`}
      actions={actions}
      footer={!!parkedReason && <Button label="Edit and send again" onPress={editReport} />}>
      {parkedReason ? (
        <Banner
          tone="danger"
          title="Not sent"
          message={parkedReason}
          action={{label: 'Retry', onPress: retryItem}}
        />
      ) : (
        <Banner
          icon={CloudUpload}
          title="Saved on this phone"
          message="It will send by itself as soon as there is a signal."
        />
      )}
      {progress !== undefined && <ProgressBar label="Sending photos" value={progress} />}
      <ReportBody odometer={payload.odometer} entries={getQueuedChecklist(queued)} />
    </Screen>
  );
}
