import {yupResolver} from '@hookform/resolvers/yup';
import {requestDecisionBody, routes, type HrRequest, type RequestDecision} from '@vanside/contract';
import {useForm} from 'react-hook-form';
import {useToast} from '@/components/ui/toast';
import {hasStatus, useFormSubmit} from '@/shared/api';
import {REQUEST_TYPE_DISPLAY} from './requestTypes';

/** The `status` that the reviewer has selected for `request` but not yet submitted. */
export interface DraftDecision {
  request: HrRequest;
  status: RequestDecision['status'];
}

const resolver = yupResolver(requestDecisionBody);

export function useDecisionForm({request, status}: DraftDecision, onClose: () => void) {
  const showToast = useToast();
  const form = useForm({resolver, defaultValues: {status, comment: ''}});
  const submission = useFormSubmit(form, {
    action: 'Deciding a request',
    sendValues: (api, body) => api.call(routes.decideRequest, {params: {id: request.id}, body}),
    onSuccess: () =>
      showToast(`${REQUEST_TYPE_DISPLAY[request.type].label} ${status.toLowerCase()}`),
    onClose,
  });
  // The request was already decided or cancelled, so the form can only be closed.
  const hasConflict = hasStatus(submission.error, 409);

  return {
    ...submission,
    hasConflict,
    isDirty: submission.isDirty && !hasConflict,
    submitForm: hasConflict ? onClose : submission.submitForm,
  };
}
