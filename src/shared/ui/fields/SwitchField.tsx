import type {FieldValues} from 'react-hook-form';
import {Field} from '@/components/ui/field';
import {SwitchRow} from '@/components/ui/switch';
import {useField, type FormFieldProps} from './useField';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...frame
}: FormFieldProps<Values, Output>) {
  const {value, error, onChange, register} = useField(control, name);
  return (
    <Field {...frame} hideLabel error={error} anchorRef={register}>
      <SwitchRow label={frame.label} hint={hint} value={value === true} onChange={onChange} />
    </Field>
  );
}
