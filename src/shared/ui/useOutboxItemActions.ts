import {useConfirm} from '@/components/ui/confirm';
import {useSession} from '@/shared/auth';
import {useErrorToast} from './useErrorToast';

/** The Retry and Discard actions of the rejected outbox item `clientId`. */
export function useOutboxItemActions(clientId: string) {
  const {outbox} = useSession();
  const confirm = useConfirm();
  const showError = useErrorToast();

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: 'Discard this?',
      message: 'It will be removed from this phone, and never sent.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      danger: true,
    });
    if (isConfirmed) await outbox.discard(clientId);
  }

  return {
    retryItem: () => void outbox.retry(clientId).catch(showError),
    discardItem: () => void confirmDiscard().catch(showError),
  };
}
