import type {Inspection} from '@vanside/contract';
import Clock from 'lucide-react-native/icons/clock';
import History from 'lucide-react-native/icons/history';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {Avatar} from '@/components/ui/avatar';
import {Card} from '@/components/ui/card';
import {IconTile} from '@/components/ui/icon-tile';
import {ListRow} from '@/components/ui/list-row';
import {useFleetClock, useOpenLink} from '@/shared/lib';
import {useNavigate} from '@/shared/navigation';

function LocationRow({location}: Pick<Inspection, 'location'>) {
  const openLink = useOpenLink();
  if (!location) {
    return (
      <ListRow
        leading={<IconTile icon={MapPinOff} tone="neutral" />}
        title="No location recorded"
      />
    );
  }

  const {latitude, longitude} = location;
  const showOnMap = () =>
    openLink(`https://www.openstreetmap.org/?mlat=${latitude}&mlon=${longitude}&zoom=17`);
  return (
    <ListRow
      chevron
      leading={<IconTile icon={MapPin} />}
      title="Location recorded"
      subtitle={`${latitude.toFixed(4)}, ${longitude.toFixed(4)}`}
      onPress={showOnMap}
    />
  );
}

/** When and where a report was made. Staff also get the way to its driver and its van. */
export function ReportDetails({inspection, forStaff}: {inspection: Inspection; forStaff: boolean}) {
  const {driverId, driverName, vanId, location, arrivedLate, createdAt} = inspection;
  const clock = useFleetClock();
  const {open} = useNavigate();

  return (
    <Card divided>
      {forStaff && (
        <ListRow
          chevron
          leading={<Avatar name={driverName} />}
          title={driverName}
          subtitle="All their inspections"
          onPress={() => open('InspectionHistory', {driverId})}
        />
      )}
      {forStaff && !!vanId && (
        <ListRow
          chevron
          leading={<IconTile icon={History} />}
          title="Van history"
          subtitle={`Every inspection of ${vanId}`}
          onPress={() => open('InspectionHistory', {vanId})}
        />
      )}
      <ListRow
        leading={<IconTile icon={Clock} tone={arrivedLate ? 'caution' : 'action'} />}
        title={arrivedLate ? 'Arrived late' : 'Received'}
        subtitle={clock.dayAndTimeOf(createdAt)}
      />
      <LocationRow location={location} />
    </Card>
  );
}
