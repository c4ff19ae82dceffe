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
  /** Further chips for the row. */
  children: ReactNode;
}

/** Each chip opens its picker, and once set, a tap clears it. */
export function FilterChips({
  filters: {date, driver, vanId},
  onChange,
  children,
}: FilterChipsProps) {
  const clock = useFleetClock();
  const [picking, setPicking] = useState<keyof InspectionFilters>();
  const close = () => setPicking(undefined);

  function chip(name: keyof InspectionFilters, label: string, icon: LucideIcon, chosen?: string) {
    return chosen ? (
      <Chip
        selected
        icon={X}
        label={chosen}
        aria-label={`Clear ${chosen}`}
        onPress={() => onChange({[name]: undefined})}
      />
    ) : (
      <Chip icon={icon} label={label} onPress={() => setPicking(name)} />
    );
  }

  return (
    <>
      <ChipRow>
        {chip('date', 'Day', Calendar, date && clock.day(date))}
        {chip('driver', 'Driver', User, driver?.name)}
        {chip('vanId', 'Van', Truck, vanId)}
        {children}
      </ChipRow>
      <DateSheet
        open={picking === 'date'}
        title="Choose a day"
        today={clock.today}
        max={clock.today}
        onPick={day => onChange({date: day})}
        onClose={close}
      />
      <DriverSheet
        open={picking === 'driver'}
        onPick={person => onChange({driver: person})}
        onClose={close}
      />
      {picking === 'vanId' && <VanPicker onPick={van => onChange({vanId: van})} onClose={close} />}
    </>
  );
}
