import {countOf} from '@vanside/contract';
import {useIsOnline, useSession} from '@/shared/auth';
import {useFleetClock} from '@/shared/lib';
import type {OutboxItem} from '@/shared/outbox';
import {useOutboxItemActions} from '@/shared/ui/useOutboxItemActions';

function getStatus({parkedReason}: OutboxItem, isOnline: boolean) {
  if (parkedReason) return {label: 'Not sent', tone: 'danger'} as const;
  if (isOnline) return {label: 'Sending…', tone: 'action'} as const;
  return {label: 'Waiting', tone: 'caution'} as const;
}

export function useUnsentItem(item: OutboxItem) {
  const {clientId, queuedAt, photos} = item;
  const {outbox} = useSession();
  const queuedTime = useFleetClock().dayAndTimeOf(queuedAt);

  return {
    ...outbox.describe(item),
    details: photos.length > 0 ? `${queuedTime} · ${countOf(photos.length, 'photo')}` : queuedTime,
    status: getStatus(item, useIsOnline()),
    ...useOutboxItemActions(clientId),
  };
}
