import {useConfirm} from '@/components/ui/confirm';
import {useSession} from '@/shared/auth';

/** Returns a function that removes the outbox item `clientId` after the user confirms. */
export function useDiscardOutboxItem(clientId: string) {
  const {outbox} = useSession();
  const confirm = useConfirm();

  return async () => {
    const isConfirmed = await confirm({
      title: 'Discard this?',
      message: 'It will be removed from this phone, and never sent.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      danger: true,
    });
    if (isConfirmed) await outbox.discard(clientId);
  };
}
