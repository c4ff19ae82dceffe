import {yupResolver} from '@hookform/resolvers/yup';
import {requestDecisionBody, routes, type HrRequest, type RequestDecision} from '@vanside/contract';
import {useForm} from 'react-hook-form';
import {useToast} from '@/components/ui/toast';
import {hasStatus, useWrite} from '@/shared/api';
import {REQUEST_TYPE_DISPLAY} from './requestTypes';

/** The `status` that the reviewer has selected for `request` but not yet submitted. */
export interface DraftDecision {
  request: HrRequest;
  status: RequestDecision['status'];
}

const resolver = yupResolver(requestDecisionBody);

export function useDecisionForm({request, status}: DraftDecision, onDecided: () => void) {
  const showToast = useToast();
  const form = useForm({resolver, defaultValues: {status, comment: ''}});
  const mutation = useWrite(routes.decideRequest, {
    action: 'Deciding a request',
    onSuccess: () =>
      showToast(`${REQUEST_TYPE_DISPLAY[request.type].label} ${status.toLowerCase()}`),
  });

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    isSubmitting: mutation.isPending,
    errorMessage: mutation.error?.message,
    /** The request was already decided or cancelled, so a retry cannot succeed. */
    hasConflict: hasStatus(mutation.error, 409),
    submitDecision: form.handleSubmit(body =>
      mutation.mutate({params: {id: request.id}, body}, {onSuccess: onDecided}),
    ),
  };
}
