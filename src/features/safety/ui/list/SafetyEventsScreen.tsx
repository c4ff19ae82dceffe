import {isStaff, routes, weekInWords} from '@vanside/contract';
import {useRead} from '@/shared/api';
import {useMe} from '@/shared/auth';
import {useToday} from '@/shared/lib';
import type {ScreenParams} from '@/shared/navigation';
import {Screen} from '@/shared/ui/Screen';
import {DriverEventList} from './DriverEventList';
import {StaffEventList} from './StaffEventList';

export function SafetyEventsScreen({driverId, weekStart}: ScreenParams['SafetyEvents']) {
  const today = useToday();
  const isStaffView = isStaff(useMe().role);
  const {data} = useRead(routes.listDriverNames, undefined, {enabled: isStaffView});
  const driverName = data?.drivers.find(({id}) => id === driverId)?.name;
  const subtitle = [driverName, weekStart && weekInWords(weekStart, today)]
    .filter(Boolean)
    .join(' · ');

  return (
    <Screen title="Safety events" subtitle={subtitle} scroll={false}>
      {isStaffView ? (
        <StaffEventList driverId={driverId} weekStart={weekStart} />
      ) : (
        <DriverEventList weekStart={weekStart} />
      )}
    </Screen>
  );
}
