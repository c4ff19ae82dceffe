import {yupResolver} from '@hookform/resolvers/yup';
import {importOptions, type ImportOptions, type OfferedOptions} from '@vanside/contract';
import {useForm} from 'react-hook-form';
import type {OptionName} from './optionLabels';

const resolver = yupResolver(importOptions);

/** A form for the single option `name`, which is required here but optional in the schema. */
export function useOptionForm(
  name: OptionName,
  options: OfferedOptions,
  onSubmit: (options: ImportOptions) => void,
) {
  const {control, handleSubmit, setError} = useForm({
    resolver,
    defaultValues: {[name]: options[name] ?? undefined},
  });

  const submitForm = handleSubmit(values => {
    const value = values[name];
    if (value === undefined || value === '') setError(name, {message: 'This needs an answer.'});
    else onSubmit({[name]: value});
  });

  return {control, submitForm};
}
