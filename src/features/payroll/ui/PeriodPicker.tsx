import {MAX_PAY_PERIOD_DAYS, addDays} from '@vanside/contract';
import {View} from 'react-native';
import {ChipGroup} from '@/components/ui/chip';
import {DateField} from '@/shared/ui/fields';
import type {PayPeriodState} from '../model/usePayPeriod';

export function PeriodPicker({
  period,
  today,
  control,
  presetOptions,
  selectedPreset,
  selectPreset,
}: PayPeriodState) {
  const {from, to} = period;
  const fieldProps = {control, today, range: {start: from, end: to}, className: 'grow basis-36'};

  return (
    <>
      <ChipGroup
        label="Pay period"
        options={presetOptions}
        value={selectedPreset}
        onChange={selectPreset}
      />
      <View className="flex-row flex-wrap gap-3">
        <DateField
          {...fieldProps}
          name="from"
          label="From"
          min={addDays(to, 1 - MAX_PAY_PERIOD_DAYS)}
          max={to}
        />
        <DateField
          {...fieldProps}
          name="to"
          label="To"
          min={from}
          max={addDays(from, MAX_PAY_PERIOD_DAYS - 1)}
        />
      </View>
    </>
  );
}
