import {isStaff, weekInWords} from '@vanside/contract';
import {useDriverName} from '@/entities/person';
import {useMe} from '@/shared/auth';
import {useToday} from '@/shared/lib';
import type {ScreenParams} from '@/shared/navigation';
import {Screen} from '@/shared/ui/Screen';
import {DriverEventList} from './DriverEventList';
import {StaffEventList} from './StaffEventList';

export function SafetyEventsScreen({driverId, weekStart}: ScreenParams['SafetyEvents']) {
  const today = useToday();
  const isStaffView = isStaff(useMe().role);
  const driverName = useDriverName(driverId);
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
