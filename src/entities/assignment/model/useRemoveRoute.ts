import {routes} from '@vanside/contract';
import {useConfirm} from '@/components/ui/confirm';
import {useToast} from '@/components/ui/toast';
import {useWrite} from '@/shared/api';
import {useErrorToast} from '@/shared/ui/useErrorToast';
import type {RoutedDay} from './driverDay';

export function useRemoveRoute({driver, date, route}: RoutedDay, onRemoved: () => void) {
  const confirm = useConfirm();
  const showToast = useToast();
  const mutation = useWrite(routes.removeAssignment, {
    action: 'Removing a route',
    onSuccess: () => showToast(`${route.routeCode} removed`),
    onError: useErrorToast(),
  });

  async function removeRoute() {
    const isConfirmed = await confirm({
      title: `Remove ${route.routeCode}?`,
      message: `${driver.name} will be told, and will have no route that day.`,
      confirmLabel: 'Remove route',
      danger: true,
    });
    if (isConfirmed) mutation.mutate({params: {id: driver.id, date}}, {onSuccess: onRemoved});
  }

  return {removeRoute, isRemoving: mutation.isPending};
}
