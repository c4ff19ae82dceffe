import {routes, type Person} from '@vanside/contract';
import {useConfirm} from '@/components/ui/confirm';
import {useToast} from '@/components/ui/toast';
import {useEditLocks} from '@/entities/person';
import {useWrite} from '@/shared/api';

/** The ways in which staff open or close a person's way into the app. */
export function useAccess(person: Person) {
  const {id, name, role} = person;
  const confirm = useConfirm();
  const toast = useToast();
  const onError = ({message}: Error) => toast(message, {tone: 'danger'});

  const update = useWrite(routes.updatePerson, {
    onError,
    onSuccess: ({active}) =>
      toast(active ? `${name} can sign in again` : `${name} was deactivated`),
  });
  const unlock = useWrite(routes.clearSignInLock, {
    onError,
    onSuccess: () => toast(`${name} can ask for a new code`),
  });
  const setActive = (active: boolean) => update.mutate({params: {id}, body: {active}});

  async function deactivate() {
    const ofRoutes =
      role === 'Driver' ? ' Any route they still have will show as needing cover.' : '';
    const isSure = await confirm({
      title: `Deactivate ${name}?`,
      message: `They are signed out at once and can't sign in. Their records stay.${ofRoutes}`,
      confirmLabel: 'Deactivate',
      danger: true,
    });
    if (isSure) setActive(false);
  }

  return {
    whyNot: useEditLocks(person).active,
    isChanging: update.isPending,
    deactivate,
    reactivate: () => setActive(true),
    clearLock: () => unlock.mutate({params: {id}}),
  };
}
