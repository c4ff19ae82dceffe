import {routes} from '@vanside/contract';
import {useConfirm} from '@/components/ui/confirm';
import {useToast} from '@/components/ui/toast';
import {useWrite} from '@/shared/api';
import type {RoutedDay} from './driverDay';

export function useRemoveRoute({driver, date, route}: RoutedDay, onRemoved: () => void) {
  const confirm = useConfirm();
  const toast = useToast();
  const removal = useWrite(routes.removeAssignment, {
    action: 'Removing a route',
    onSuccess() {
      toast(`${route.routeCode} removed`);
      onRemoved();
    },
    onError: ({message}) => toast(message, {tone: 'danger'}),
  });

  async function remove() {
    const isSure = await confirm({
      title: `Remove ${route.routeCode}?`,
      message: `${driver.name} will be told, and will have no route that day.`,
      confirmLabel: 'Remove route',
      danger: true,
    });
    if (isSure) removal.mutate({params: {id: driver.id, date}});
  }

  return {remove, isRemoving: removal.isPending};
}
