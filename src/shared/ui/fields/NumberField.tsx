import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {Input} from '@/components/ui/input';
import type {TypedFieldProps} from './TextField';
import {useField, type FormFieldProps} from './useField';

/** A comma groups thousands in a whole number, and is some keypads' point in a decimal. */
function numberIn(text: string, decimal: boolean): number | null {
  const digits = text.replaceAll(',', decimal ? '.' : '').trim();
  return digits === '' ? null : Number(digits);
}

/** Holds a number, null while empty, or NaN for text that the form's rules should refuse. */
export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  decimal = false,
  ...input
}: FormFieldProps<Values, Output> & TypedFieldProps & {decimal?: boolean}) {
  const {value, error, onChange, onBlur, register} = useField(control, name);
  const [typed, setTyped] = useState('');
  // "2." stays as typed, unless the form has since been given another value.
  const text = Object.is(numberIn(typed, decimal), value) ? typed : String(value ?? '');

  return (
    <Input
      inputMode={decimal ? 'decimal' : 'numeric'}
      {...input}
      ref={register}
      value={text}
      error={error}
      onBlur={onBlur}
      onChangeText={newText => {
        setTyped(newText);
        onChange(numberIn(newText, decimal));
      }}
    />
  );
}
