import type {FieldValues, Path, UseFormReturn} from 'react-hook-form';
import {ApiError, messageOf} from './ApiError';

/** Puts a failure beside the fields that it names, or else in the form's `errors.root`. */
export function showErrorOnForm<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const names = Object.keys(form.getValues());
  const onThisForm = Object.entries(error instanceof ApiError ? error.fields : {})
    // yup writes a path as items[0].note, and the form as items.0.note.
    .map(([path, message]) => ({path: path.replace(/\[(\d+)]/g, '.$1'), message}))
    .filter(({path}) => names.some(name => path === name || path.startsWith(`${name}.`)));

  onThisForm.forEach(({path, message}, index) =>
    form.setError(path as Path<Values>, {message}, {shouldFocus: index === 0}),
  );
  if (onThisForm.length === 0) form.setError('root', {message: messageOf(error)});
}
