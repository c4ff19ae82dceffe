import {yupResolver} from '@hookform/resolvers/yup';
import {documentReasonBody, routes} from '@vanside/contract';
import {useForm} from 'react-hook-form';
import {useWrite} from '@/shared/api';
import {useRecordUpdate} from './useRecordUpdate';

const resolver = yupResolver(documentReasonBody);

const MUTATIONS = {
  decline: {
    route: routes.declineDocument,
    actionLabel: 'Declining',
    successMessage: 'Your reason is on record',
  },
  withdraw: {
    route: routes.withdrawDocument,
    actionLabel: 'Withdrawing',
    successMessage: 'Document withdrawn',
  },
};

export type ActionWithReason = keyof typeof MUTATIONS;

export function useReasonForm(id: string, action: ActionWithReason) {
  const {route, actionLabel, successMessage} = MUTATIONS[action];
  const form = useForm({resolver, defaultValues: {reason: ''}});
  const mutation = useWrite(route, {
    action: actionLabel,
    onSuccess: useRecordUpdate(successMessage),
  });

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    isSubmitting: mutation.isPending,
    errorMessage: mutation.error?.message,
    submitReason: form.handleSubmit(body => mutation.mutate({params: {id}, body})),
  };
}
