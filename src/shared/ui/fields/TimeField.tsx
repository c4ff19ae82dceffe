import {timeInWords} from '@vanside/contract';
import Clock from 'lucide-react-native/icons/clock';
import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {Select} from '@/components/ui/select';
import {TimeSheet} from '../TimeSheet';
import {useField, type FormFieldProps} from './useField';

const STARTING_TIME = '09:00';

export function TimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...frame
}: FormFieldProps<Values, Output>) {
  const {text: time, error, onChange, register} = useField(control, name);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Select
        {...frame}
        error={error}
        anchorRef={register}
        icon={Clock}
        text={time && timeInWords(time)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <TimeSheet
          title={frame.label}
          initial={time || STARTING_TIME}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
