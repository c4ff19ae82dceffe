import type {LucideIcon} from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Truck from 'lucide-react-native/icons/truck';
import User from 'lucide-react-native/icons/user';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactNode} from 'react';
import {Chip, ChipRow} from '@/components/ui/chip';
import {DriverSheet} from '@/entities/person';
import {useFleetClock} from '@/shared/lib';
import {DateSheet} from '@/shared/ui/DateSheet';
import {PickerSheet} from '@/shared/ui/PickerSheet';
import type {InspectionFilters} from '../../model/useFailedInspections';
import {useVans} from '../../model/useVan';
import {milesInWords} from '../../model/words';

function VanPicker(sheet: {onPick: (vanId: string) => void; onClose: () => void}) {
  const vans = useVans();
  const options = (vans.data ?? []).map(({vanId, odometer}) => ({
    value: vanId,
    label: vanId,
    description: milesInWords(odometer),
  }));
  return <PickerSheet open title="Choose a van" query={vans} options={options} {...sheet} />;
}

interface FilterChipsProps {
  filters: InspectionFilters;
  onChange: (change: InspectionFilters) => void;
  /** Chips appended to the row. */
  children: ReactNode;
}

/** An unset filter's chip opens its picker. A set filter's chip clears it. */
export function FilterChips({
  filters: {date, driver, vanId},
  onChange,
  children,
}: FilterChipsProps) {
  const clock = useFleetClock();
  const [activePicker, setActivePicker] = useState<keyof InspectionFilters>();
  const closePicker = () => setActivePicker(undefined);

  function renderChip(
    name: keyof InspectionFilters,
    label: string,
    icon: LucideIcon,
    value?: string,
  ) {
    return value ? (
      <Chip
        selected
        icon={X}
        label={value}
        aria-label={`Clear ${value}`}
        onPress={() => onChange({[name]: undefined})}
      />
    ) : (
      <Chip outlined icon={icon} label={label} onPress={() => setActivePicker(name)} />
    );
  }

  return (
    <>
      <ChipRow>
        {renderChip('date', 'Day', Calendar, date && clock.day(date))}
        {renderChip('driver', 'Driver', User, driver?.name)}
        {renderChip('vanId', 'Van', Truck, vanId)}
        {children}
      </ChipRow>
      <DateSheet
        open={activePicker === 'date'}
        title="Choose a day"
        today={clock.today}
        max={clock.today}
        onPick={day => onChange({date: day})}
        onClose={closePicker}
      />
      <DriverSheet
        open={activePicker === 'driver'}
        onPick={person => onChange({driver: person})}
        onClose={closePicker}
      />
      {activePicker === 'vanId' && (
        <VanPicker onPick={van => onChange({vanId: van})} onClose={closePicker} />
      )}
    </>
  );
}
