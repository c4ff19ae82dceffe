import History from 'lucide-react-native/icons/history';
import {IconButton} from '@/components/ui/icon-button';
import {SkeletonRows} from '@/components/ui/skeleton';
import {useNavigate} from '@/shared/navigation';
import {Screen} from '@/shared/ui/Screen';
import {useTodaysInspection} from '../model/useTodaysInspection';
import {InspectionForm} from './form/InspectionForm';
import {InspectionReportScreen} from './InspectionReportScreen';
import {QueuedReport} from './report/QueuedReport';

/** Today's inspection: the form, or once that is submitted, the report. */
export function InspectionScreen() {
  const {queued, filedId, routedVanId, draft} = useTodaysInspection();
  const {open} = useNavigate();
  const actions = (
    <IconButton
      variant="header"
      icon={History}
      label="Past inspections"
      onPress={() => open('InspectionHistory')}
    />
  );

  if (queued)
    return <QueuedReport queued={queued} actions={actions} onEdit={draft.restoreFromOutbox} />;
  if (filedId) return <InspectionReportScreen id={filedId} actions={actions} />;
  if (draft.isReady) return <InspectionForm {...{draft, routedVanId, actions}} />;
  return (
    <Screen title="Inspection">
      <SkeletonRows count={6} />
    </Screen>
  );
}
