import Users from 'lucide-react-native/icons/users';
import {Avatar} from '@/components/ui/avatar';
import {EmptyState} from '@/shared/ui/EmptyState';
import {PickerSheet} from '@/shared/ui/PickerSheet';
import type {RoutedDay} from '../model/driverDay';
import {useHandOver} from '../model/useHandOver';

interface HandOverSheetProps extends RoutedDay {
  onClose: () => void;
  onHandedOver?: () => void;
}

export function HandOverSheet({onClose, onHandedOver, ...day}: HandOverSheetProps) {
  const {roster, freeDrivers, handTo} = useHandOver(day, onHandedOver);
  return (
    <PickerSheet
      open
      onClose={onClose}
      title={`Hand ${day.route.routeCode} to`}
      query={roster}
      searchPlaceholder="Drivers with no route"
      options={freeDrivers.map(({id, name}) => ({
        value: id,
        label: name,
        leading: <Avatar name={name} />,
      }))}
      empty={
        <EmptyState
          icon={Users}
          title="Nobody is free that day"
          message="Every driver has a route or is off. Remove a route to free someone."
        />
      }
      onPick={handTo}
    />
  );
}
