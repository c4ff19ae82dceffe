import {rosterGroups, routes} from '@vanside/contract';
import {useToast} from '@/components/ui/toast';
import {useOnlineAction, useRead, useWrite} from '@/shared/api';
import {useErrorToast} from '@/shared/ui/useErrorToast';
import type {RoutedDay} from './driverDay';
import {useWarningCheck} from './useWarningCheck';

export function useHandOver({driver, date, route}: RoutedDay, onHandedOver?: () => void) {
  const showToast = useToast();
  const confirmWarnings = useWarningCheck();
  const roster = useRead(routes.getRoster, {query: {date}});
  const freeDrivers = roster.data?.people.filter(rosterGroups.noRoute) ?? [];

  const buildInput = (id: string, driverId: string) => ({params: {id, date}, body: {driverId}});
  const mutationOptions = {
    action: 'Handing over',
    onError: useErrorToast(),
  };
  const undoMutation = useWrite(routes.handOverAssignment, mutationOptions);

  const handOverMutation = useOnlineAction(async (api, id: string) => {
    if (!(await confirmWarnings({id, date}, route))) return;
    await api.call(routes.handOverAssignment, buildInput(driver.id, id));
    const name = freeDrivers.find(free => free.id === id)?.name ?? 'another driver';
    showToast(`${route.routeCode} handed to ${name}`, {
      action: {label: 'Undo', onPress: () => undoMutation.mutate(buildInput(id, driver.id))},
    });
    onHandedOver?.();
  }, mutationOptions);

  return {roster, freeDrivers, handTo: (id: string) => handOverMutation.mutate(id)};
}
