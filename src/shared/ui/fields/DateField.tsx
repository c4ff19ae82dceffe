import {dateInWords, daysBetween} from '@vanside/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {Select} from '@/components/ui/select';
import {DAY_LABELS_BY_OFFSET} from '@/shared/lib/fleetClock';
import type {CalendarDates} from '../calendarParts';
import {DateSheet} from '../DateSheet';
import {useField, type FormFieldProps} from './useField';

function formatSelectedDate(date: string, today: string): string {
  const dayLabel = DAY_LABELS_BY_OFFSET[daysBetween(today, date)] ?? dateInWords(date, 'ddd');
  return `${dayLabel}, ${dateInWords(date)}`;
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  className,
  ...dates
}: FormFieldProps<Values, Output> & Omit<CalendarDates, 'value'>) {
  const {text: date, error, onChange, register} = useField(control, name);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Select
        {...{label, hint, className, error}}
        anchorRef={register}
        icon={CalendarDays}
        text={date && formatSelectedDate(date, dates.today)}
        onPress={() => setOpen(true)}
      />
      <DateSheet
        {...dates}
        open={open}
        onClose={() => setOpen(false)}
        title={label}
        value={date}
        onPick={onChange}
      />
    </>
  );
}
