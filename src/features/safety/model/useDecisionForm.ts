import {yupResolver} from '@hookform/resolvers/yup';
import {routes, safetyDecisionBody, type SafetyDecision} from '@vanside/contract';
import {useForm} from 'react-hook-form';
import {useToast} from '@/components/ui/toast';
import {showErrorOnForm, useWrite} from '@/shared/api';

export type Outcome = SafetyDecision['outcome'];

export function useDecisionForm(eventId: string, outcome: Outcome, onSaved: () => void) {
  const showToast = useToast();
  const form = useForm({
    resolver: yupResolver(safetyDecisionBody),
    defaultValues: {outcome, comment: ''},
  });
  const mutation = useWrite(routes.decideSafetyEvent, {
    action: 'A decision',
    onError: error => showErrorOnForm(form, error),
    onSuccess() {
      showToast(`Event ${outcome.toLowerCase()}`);
      onSaved();
    },
  });

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    errorMessage: form.formState.errors.root?.message,
    isSaving: mutation.isPending,
    submitForm: form.handleSubmit(body => mutation.mutate({params: {id: eventId}, body})),
  };
}
