import Calendar from 'lucide-react-native/icons/calendar';
import Truck from 'lucide-react-native/icons/truck';
import User from 'lucide-react-native/icons/user';
import {useState, type ReactNode} from 'react';
import {ChipRow} from '@/components/ui/chip';
import {DriverSheet} from '@/entities/person';
import {useFleetClock} from '@/shared/lib';
import {DateSheet} from '@/shared/ui/DateSheet';
import {FilterChip} from '@/shared/ui/FilterChip';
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

export function FilterChips({
  filters: {date, driver, vanId},
  onChange,
  children,
}: FilterChipsProps) {
  const clock = useFleetClock();
  const [activePicker, setActivePicker] = useState<keyof InspectionFilters>();
  const closePicker = () => setActivePicker(undefined);

  const getChipHandlers = (name: keyof InspectionFilters) => ({
    onOpen: () => setActivePicker(name),
    onClear: () => onChange({[name]: undefined}),
  });

  return (
    <>
      <ChipRow>
        <FilterChip
          label="Day"
          icon={Calendar}
          valueLabel={date && clock.day(date)}
          {...getChipHandlers('date')}
        />
        <FilterChip
          label="Driver"
          icon={User}
          valueLabel={driver?.name}
          {...getChipHandlers('driver')}
        />
        <FilterChip label="Van" icon={Truck} valueLabel={vanId} {...getChipHandlers('vanId')} />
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
        includeInactive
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
