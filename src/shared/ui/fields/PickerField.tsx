import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {Select} from '@/components/ui/select';
import {PickerSheet, type PickerOption} from '../PickerSheet';
import type {QueryState} from '../QueryView';
import {useField, type FormFieldProps} from './useField';

interface PickerFieldProps {
  options: readonly PickerOption[];
  query?: QueryState<unknown>;
  placeholder?: string;
  searchPlaceholder?: string;
}

export function PickerField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  query,
  searchPlaceholder,
  ...frame
}: FormFieldProps<Values, Output> & PickerFieldProps) {
  const {text: value, error, onChange, register} = useField(control, name);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Select
        {...frame}
        error={error}
        anchorRef={register}
        text={options.find(option => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        {...{open, options, query, value, searchPlaceholder}}
        title={frame.label}
        onPick={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
