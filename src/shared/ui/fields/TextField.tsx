import type {FieldValues} from 'react-hook-form';
import {Input, type InputProps} from '@/components/ui/input';
import {useField, type FormFieldProps} from './useField';

export type TypedFieldProps = Omit<
  InputProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
>;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: FormFieldProps<Values, Output> & TypedFieldProps) {
  const {text, error, onChange, onBlur, register} = useField(control, name);
  return (
    <Input
      {...input}
      ref={register}
      value={text}
      error={error}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
