import {yupResolver} from '@hookform/resolvers/yup';
import {routes, safetyDisputeBody} from '@vanside/contract';
import {useForm} from 'react-hook-form';
import {useToast} from '@/components/ui/toast';
import {showErrorOnForm, useWrite} from '@/shared/api';

export function useDisputeForm(eventId: string, onSaved: () => void) {
  const showToast = useToast();
  const form = useForm({resolver: yupResolver(safetyDisputeBody), defaultValues: {reason: ''}});
  const mutation = useWrite(routes.disputeSafetyEvent, {
    action: 'Sending a dispute',
    onError: error => showErrorOnForm(form, error),
    onSuccess() {
      showToast('Dispute sent');
      onSaved();
    },
  });

  function appendReason(sentence: string) {
    const reason = form.getValues('reason');
    if (reason.includes(sentence)) return;
    form.setValue('reason', `${reason.trimEnd()} ${sentence}. `.trimStart(), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return {
    appendReason,
    control: form.control,
    isDirty: form.formState.isDirty,
    errorMessage: form.formState.errors.root?.message,
    isSaving: mutation.isPending,
    submitForm: form.handleSubmit(body => mutation.mutate({params: {id: eventId}, body})),
  };
}
