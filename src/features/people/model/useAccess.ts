import {routes, type Person} from '@vanside/contract';
import {useConfirm} from '@/components/ui/confirm';
import {useToast} from '@/components/ui/toast';
import {useEditLocks} from '@/entities/person';
import {useWrite} from '@/shared/api';
import {useErrorToast} from '@/shared/ui/useErrorToast';

/** Deactivates or reactivates `person`, and clears their sign-in lock. */
export function useAccess(person: Person) {
  const {id, name, role} = person;
  const confirm = useConfirm();
  const showToast = useToast();
  const onError = useErrorToast();

  const updateMutation = useWrite(routes.updatePerson, {
    onError,
    onSuccess: ({active}) =>
      showToast(active ? `${name} can sign in again` : `${name} was deactivated`),
  });
  const unlockMutation = useWrite(routes.clearSignInLock, {
    onError,
    onSuccess: () => showToast(`${name} can ask for a new code`),
  });
  const setActive = (active: boolean) => updateMutation.mutate({params: {id}, body: {active}});

  async function deactivatePerson() {
    const routeWarning =
      role === 'Driver' ? ' Any route they still have will show as needing cover.' : '';
    const isConfirmed = await confirm({
      title: `Deactivate ${name}?`,
      message: `They are signed out at once and can't sign in. Their records stay.${routeWarning}`,
      confirmLabel: 'Deactivate',
      danger: true,
    });
    if (isConfirmed) setActive(false);
  }

  return {
    lockReason: useEditLocks(person).active,
    isChanging: updateMutation.isPending,
    deactivatePerson,
    reactivatePerson: () => setActive(true),
    clearLock: () => unlockMutation.mutate({params: {id}}),
  };
}
