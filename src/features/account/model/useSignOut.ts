import {countOf} from '@vanside/contract';
import {useConfirm} from '@/components/ui/confirm';
import {useAuth, useSession} from '@/shared/auth';
import {useErrorToast} from '@/shared/ui/useErrorToast';

/** Asks first, and warns when work has not been sent. */
export function useSignOut() {
  const auth = useAuth();
  const {outbox} = useSession();
  const confirm = useConfirm();
  const showError = useErrorToast();

  return async () => {
    const unsentCount = outbox.view.getState().items.length;
    const isConfirmed = await confirm(
      unsentCount > 0
        ? {
            title: `${countOf(unsentCount, "item hasn't", "items haven't")} been sent`,
            message:
              'Unsent work stays on this phone, and goes only when you sign in here again. Nobody else can see or send it.',
            confirmLabel: 'Sign out anyway',
            cancelLabel: 'Stay signed in',
            danger: true,
          }
        : {
            title: 'Sign out?',
            message: "You'll need a new code by text to sign in again.",
            confirmLabel: 'Sign out',
          },
    );
    if (isConfirmed) await auth.signOut().catch(showError);
  };
}
