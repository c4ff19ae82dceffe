import type {FieldValues, UseFormReturn} from 'react-hook-form';
import type {Api} from './client';
import {showErrorOnForm} from './formErrors';
import {useOnlineAction} from './useWrite';

interface FormSubmitOptions<Output, Result> {
  /** The subject of "… needs a connection", such as "Saving". */
  action: string;
  /** Runs after validation. False cancels the submit and leaves the form open. */
  shouldSend?(values: Output): boolean | Promise<boolean>;
  sendValues(api: Api, values: Output): Promise<Result>;
  onSuccess?(result: Result): void;
  /** Defaults to `showErrorOnForm`. */
  onError?(error: Error): void;
  /** Called after `onSuccess` unless the form has unmounted, when it could close another one. */
  onClose(): void;
}

export interface FormSubmission {
  isDirty: boolean;
  isSubmitting: boolean;
  /** An error that belongs to no field. */
  errorMessage?: string;
  submitForm(): unknown;
  closeForm(): void;
}

/** Submits `form` as an online action, and returns the state that `FormSheet` renders. */
export function useFormSubmit<Values extends FieldValues, Output, Result>(
  form: UseFormReturn<Values, unknown, Output>,
  {
    action,
    shouldSend = () => true,
    sendValues,
    onSuccess,
    onError = error => showErrorOnForm(form, error),
    onClose,
  }: FormSubmitOptions<NoInfer<Output>, Result>,
) {
  const mutation = useOnlineAction(
    async (api, values: Output) => {
      if (!(await shouldSend(values))) return {isSent: false};
      const result = await sendValues(api, values);
      onSuccess?.(result);
      return {isSent: true};
    },
    {action, onError},
  );

  function closeIfSent({isSent}: {isSent: boolean}) {
    if (isSent) onClose();
  }

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    isSubmitting: mutation.isPending,
    error: mutation.error,
    errorMessage: form.formState.errors.root?.message,
    submitForm: form.handleSubmit(values => mutation.mutate(values, {onSuccess: closeIfSent})),
    closeForm: onClose,
  };
}
