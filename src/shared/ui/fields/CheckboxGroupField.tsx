import type {FieldValues} from 'react-hook-form';
import {View} from 'react-native';
import {Checkbox} from '@/components/ui/checkbox';
import type {Choice} from '@/components/ui/chip';
import {Field} from '@/components/ui/field';
import {useField, type FormFieldProps} from './useField';

/** Edits a field whose value is an array of option values. */
export function CheckboxGroupField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...fieldProps
}: FormFieldProps<Values, Output> & {options: readonly Choice<string>[]}) {
  const {value, error, onChange, register} = useField(control, name);
  const selectedValues: unknown[] = Array.isArray(value) ? value : [];

  function setChecked(optionValue: string, isChecked: boolean) {
    const otherValues = selectedValues.filter(selected => selected !== optionValue);
    onChange(isChecked ? [...otherValues, optionValue] : otherValues);
  }

  return (
    <Field {...fieldProps} error={error} anchorRef={register}>
      <View role="group" aria-label={fieldProps.label}>
        {options.map(option => (
          <Checkbox
            key={option.value}
            label={option.label}
            checked={selectedValues.includes(option.value)}
            onChange={isChecked => setChecked(option.value, isChecked)}
          />
        ))}
      </View>
    </Field>
  );
}
