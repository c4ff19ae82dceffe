import {countOf} from '@vanside/contract';
import {useConfirm} from '@/components/ui/confirm';
import {useIsOnline, useSession} from '@/shared/auth';
import {useFleetClock} from '@/shared/lib';
import type {OutboxItem} from '@/shared/outbox';

function statusOf({parkedReason}: OutboxItem, isOnline: boolean) {
  if (parkedReason) return {label: 'Not sent', tone: 'danger'} as const;
  if (isOnline) return {label: 'Sending…', tone: 'action'} as const;
  return {label: 'Waiting', tone: 'caution'} as const;
}

export function useUnsentItem(item: OutboxItem) {
  const {clientId, queuedAt, photos} = item;
  const {outbox} = useSession();
  const confirm = useConfirm();
  const queued = useFleetClock().dayAndTimeOf(queuedAt);

  async function discard() {
    const isSure = await confirm({
      title: 'Discard this?',
      message: 'It will be removed from this phone, and never sent.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      danger: true,
    });
    if (isSure) await outbox.discard(clientId);
  }

  return {
    ...outbox.describe(item),
    details: photos.length > 0 ? `${queued} · ${countOf(photos.length, 'photo')}` : queued,
    status: statusOf(item, useIsOnline()),
    retry: () => outbox.retry(clientId),
    discard,
  };
}
