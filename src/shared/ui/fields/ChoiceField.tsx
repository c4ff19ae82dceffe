import type {FieldValues} from 'react-hook-form';
import {ChipGroup, type Choice} from '@/components/ui/chip';
import {Field} from '@/components/ui/field';
import {SegmentedControl} from '@/components/ui/segmented-control';
import {useField, type FormFieldProps} from './useField';

const MOST_SEGMENTS = 3;

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...frame
}: FormFieldProps<Values, Output> & {options: readonly Choice<unknown>[]}) {
  const {value, error, onChange, register} = useField(control, name);
  const choice = {label: frame.label, options, value, onChange};
  return (
    <Field {...frame} error={error} anchorRef={register}>
      {options.length > MOST_SEGMENTS ? (
        <ChipGroup wrap {...choice} />
      ) : (
        <SegmentedControl {...choice} />
      )}
    </Field>
  );
}
