import {countOf, type Today} from '@vanside/contract';
import type {Tone} from '@/components/ui/theme';
import {useQueuedInspection} from '@/entities/inspection';
import {useIsOnline} from '@/shared/auth';
import {useFleetClock} from '@/shared/lib';

interface InspectionStatus {
  label: 'Due' | 'Done' | 'Not sent';
  tone: Tone;
  detail: string;
}

export function useInspectionStatus(received: Today['inspection'] | undefined): InspectionStatus {
  const clock = useFleetClock();
  const isOnline = useIsOnline();
  const queued = useQueuedInspection();

  if (queued?.parkedReason) return {label: 'Not sent', tone: 'danger', detail: queued.parkedReason};
  if (received) {
    const result =
      received.failCount > 0 ? `${countOf(received.failCount, 'fail')} reported` : 'All passed';
    return {
      label: 'Done',
      tone: 'good',
      detail: `${clock.timeOf(received.performedAt)} · ${result}`,
    };
  }
  if (queued)
    return {
      label: 'Done',
      tone: 'good',
      detail: isOnline ? 'Sending…' : 'Saved, sends when online',
    };
  return {label: 'Due', tone: 'caution', detail: 'Before you leave the lot'};
}
