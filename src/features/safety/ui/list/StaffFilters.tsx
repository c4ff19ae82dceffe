import {SAFETY_EVENT_STATES, SEVERITIES} from '@vanside/contract';
import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import User from 'lucide-react-native/icons/user';
import {useState} from 'react';
import {ChipGroup, ChipRow} from '@/components/ui/chip';
import {Sheet} from '@/components/ui/sheet';
import {DriverSheet} from '@/entities/person';
import {FilterChip} from '@/shared/ui/FilterChip';
import type {EventFilters} from '../../model/useEventList';

const buildOptions = <Value extends string>(values: readonly Value[]) =>
  values.map(value => ({value, label: value}));

interface StaffFiltersProps {
  filters: EventFilters;
  showDriver: boolean;
  onChange: (change: EventFilters) => void;
}

export function StaffFilters({filters, showDriver, onChange}: StaffFiltersProps) {
  const [openPicker, setOpenPicker] = useState<keyof EventFilters>();
  const closePicker = () => setOpenPicker(undefined);

  function applyFilter(change: EventFilters) {
    onChange(change);
    closePicker();
  }

  const getChipHandlers = (name: keyof EventFilters) => ({
    onOpen: () => setOpenPicker(name),
    onClear: () => onChange({[name]: undefined}),
  });

  return (
    <>
      <ChipRow>
        {showDriver && (
          <FilterChip
            label="Driver"
            icon={User}
            valueLabel={filters.driver?.name}
            {...getChipHandlers('driver')}
          />
        )}
        <FilterChip
          label="Severity"
          icon={TriangleAlert}
          valueLabel={filters.severity}
          {...getChipHandlers('severity')}
        />
        <FilterChip
          label="Status"
          icon={Flag}
          valueLabel={filters.state}
          {...getChipHandlers('state')}
        />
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
