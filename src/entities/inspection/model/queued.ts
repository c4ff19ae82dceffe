import type {Inspection, InspectionItem, ItemResult} from '@vanside/contract';
import {useToday} from '@/shared/lib';
import {useOutboxItems, type OutboxItem} from '@/shared/outbox';

interface UnsentInspection extends Pick<
  Inspection,
  'date' | 'performedAt' | 'vanId' | 'odometer' | 'location'
> {
  /** `photoNames` say which of the queued photos are an item's, by their stored names. */
  items: {item: InspectionItem; result: ItemResult; note: string | null; photoNames: string[]}[];
}

declare module '@/shared/outbox/items' {
  interface OutboxPayloads {
    inspection: UnsentInspection;
  }
}

export type QueuedInspection = OutboxItem<'inspection'>;

/** Today's inspection while it is in the outbox: waiting, or parked with a `parkedReason`. */
export function useQueuedInspection(): QueuedInspection | undefined {
  const today = useToday();
  return useOutboxItems('inspection').findLast(({payload}) => payload.date === today);
}
