import type {FieldValues} from 'react-hook-form';
import {ChipGroup} from '@/components/ui/chip';
import {useField, type FormFieldProps} from '@/shared/ui/fields/useField';

interface SuggestionsProps {
  values?: string[];
  inWords?: (value: string) => string;
}

/** Recent values for a field, each a tap away. */
export function Suggestions<Values extends FieldValues, Output>({
  control,
  name,
  label,
  values = [],
  inWords = String,
}: FormFieldProps<Values, Output> & SuggestionsProps) {
  const {text, onChange} = useField(control, name);
  if (values.every(value => value === text)) return null;
  const options = values.map(value => ({value, label: inWords(value)}));
  return <ChipGroup label={label} options={options} value={text} onChange={onChange} />;
}
