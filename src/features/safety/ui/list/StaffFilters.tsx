import {SAFETY_EVENT_STATES, SEVERITIES} from '@vanside/contract';
import type {LucideIcon} from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import User from 'lucide-react-native/icons/user';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {Chip, ChipGroup, ChipRow} from '@/components/ui/chip';
import {Sheet} from '@/components/ui/sheet';
import {DriverSheet} from '@/entities/person';
import type {EventFilters} from '../../model/useEventList';

const buildOptions = <Value extends string>(values: readonly Value[]) =>
  values.map(value => ({value, label: value}));

interface StaffFiltersProps {
  filters: EventFilters;
  showDriver: boolean;
  onChange: (change: EventFilters) => void;
}

/** An unset chip opens its picker; a set chip clears its filter. */
export function StaffFilters({filters, showDriver, onChange}: StaffFiltersProps) {
  const [openPicker, setOpenPicker] = useState<keyof EventFilters>();
  const closePicker = () => setOpenPicker(undefined);

  function applyFilter(change: EventFilters) {
    onChange(change);
    closePicker();
  }

  function renderChip(name: keyof EventFilters, label: string, icon: LucideIcon, value?: string) {
    return value ? (
      <Chip
        selected
        icon={X}
        label={value}
        aria-label={`Clear ${value}`}
        onPress={() => onChange({[name]: undefined})}
      />
    ) : (
      <Chip icon={icon} label={label} onPress={() => setOpenPicker(name)} />
    );
  }

  return (
    <>
      <ChipRow>
        {showDriver && renderChip('driver', 'Driver', User, filters.driver?.name)}
        {renderChip('severity', 'Severity', TriangleAlert, filters.severity)}
        {renderChip('state', 'Status', Flag, filters.state)}
      </ChipRow>
      <DriverSheet
        includeInactive
        open={openPicker === 'driver'}
        onPick={driver => applyFilter({driver})}
        onClose={closePicker}
      />
      <Sheet open={openPicker === 'severity'} title="Choose a severity" onClose={closePicker}>
        <ChipGroup
          wrap
          label="Severity"
          options={buildOptions(SEVERITIES)}
          value={filters.severity}
          onChange={severity => applyFilter({severity})}
        />
      </Sheet>
      <Sheet open={openPicker === 'state'} title="Choose a status" onClose={closePicker}>
        <ChipGroup
          wrap
          label="Status"
          options={buildOptions(SAFETY_EVENT_STATES)}
          value={filters.state}
          onChange={state => applyFilter({state})}
        />
      </Sheet>
    </>
  );
}
