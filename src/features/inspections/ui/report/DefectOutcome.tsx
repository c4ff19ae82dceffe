import type {Defect} from '@vanside/contract';
import Wrench from 'lucide-react-native/icons/wrench';
import {Banner} from '@/components/ui/banner';
import {useFleetClock} from '@/shared/lib';
import {RESOLUTION_LABELS} from '../../model/words';

export function DefectOutcome({defect}: {defect: Defect}) {
  const {resolution, resolutionNote, resolverName, resolvedAt} = defect;
  const clock = useFleetClock();

  if (!resolution || !resolvedAt) {
    return <Banner tone="caution" message="Still open. Dispatch has your report." />;
  }
  const signature = `${resolverName} · ${clock.dayAndTimeOf(resolvedAt)}`;
  return (
    <Banner
      tone="good"
      icon={Wrench}
      title={RESOLUTION_LABELS[resolution]}
      message={resolutionNote ? `${resolutionNote}\n${signature}` : signature}
    />
  );
}
