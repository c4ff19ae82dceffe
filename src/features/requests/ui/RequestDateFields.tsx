import {callOutDates, dateInWords} from '@vanside/contract';
import {View} from 'react-native';
import {Badge} from '@/components/ui/badge';
import {useFleetClock} from '@/shared/lib';
import {ChoiceField, DateField} from '@/shared/ui/fields';
import type {NewRequestForm} from '../model/useNewRequest';
import {formatDayCount} from '../model/useRequestDates';

export function TimeOffDateFields({form}: {form: NewRequestForm}) {
  const {control, today, startDate, endDate} = form;
  const range = {start: startDate, end: endDate};
  const fieldProps = {control, today, range, min: today, className: 'grow basis-40'};
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <DateField {...fieldProps} name="startDate" label="Start date" />
        <DateField {...fieldProps} name="endDate" label="End date" />
      </View>
      {!!startDate && !!endDate && startDate <= endDate && (
        <Badge tone="action" label={`${formatDayCount(startDate, endDate)} off`} />
      )}
    </>
  );
}

export function CallOutDateField({form}: {form: NewRequestForm}) {
  const {day} = useFleetClock();
  const dates = callOutDates(form.today);
  // A restored draft may hold a `startDate` that is no longer an option.
  const selectedDate = dates.find(date => date === form.startDate);
  return (
    <ChoiceField
      control={form.control}
      name="startDate"
      label="Day"
      hint={selectedDate && dateInWords(selectedDate, 'dddd, MMMM D')}
      options={dates.map(date => ({value: date, label: day(date)}))}
    />
  );
}
