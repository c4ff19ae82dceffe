import {rosterGroups, routes} from '@vanside/contract';
import {useToast} from '@/components/ui/toast';
import {useOnlineAction, useRead, useWrite} from '@/shared/api';
import type {RoutedDay} from './driverDay';
import {useWarningCheck} from './useWarningCheck';

export function useHandOver({driver, date, route}: RoutedDay, onHandedOver?: () => void) {
  const toast = useToast();
  const passesWarnings = useWarningCheck();
  const roster = useRead(routes.getRoster, {query: {date}});
  const freeDrivers = roster.data?.people.filter(rosterGroups.noRoute) ?? [];

  const move = (id: string, driverId: string) => ({params: {id, date}, body: {driverId}});
  const feedback = {
    action: 'Handing over',
    onError: ({message}: Error) => toast(message, {tone: 'danger'}),
  };
  const undo = useWrite(routes.handOverAssignment, feedback);

  const handOver = useOnlineAction(async (api, id: string) => {
    if (!(await passesWarnings({id, date}, route))) return;
    await api.call(routes.handOverAssignment, move(driver.id, id));
    const name = freeDrivers.find(free => free.id === id)?.name ?? 'another driver';
    toast(`${route.routeCode} handed to ${name}`, {
      action: {label: 'Undo', onPress: () => undo.mutate(move(id, driver.id))},
    });
    onHandedOver?.();
  }, feedback);

  return {roster, freeDrivers, handTo: (id: string) => handOver.mutate(id)};
}
