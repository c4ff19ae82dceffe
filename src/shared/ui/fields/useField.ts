import {useController, type Control, type FieldPath, type FieldValues} from 'react-hook-form';

export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  className?: string;
}

export function useField<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
) {
  const {field, fieldState} = useController({control, name});
  const {onChange, onBlur, ref: register} = field;
  const value: unknown = field.value;
  return {
    value,
    text: typeof value === 'string' ? value : '',
    error: fieldState.error?.message,
    onChange,
    onBlur,
    register,
  };
}
