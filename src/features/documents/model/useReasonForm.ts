import {yupResolver} from '@hookform/resolvers/yup';
import {documentReasonBody, routes} from '@vanside/contract';
import {useForm} from 'react-hook-form';
import {useFormSubmit} from '@/shared/api';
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

export function useReasonForm(id: string, action: ActionWithReason, onClose: () => void) {
  const {route, actionLabel, successMessage} = MUTATIONS[action];
  const form = useForm({resolver, defaultValues: {reason: ''}});
  return useFormSubmit(form, {
    action: actionLabel,
    sendValues: (api, body) => api.call(route, {params: {id}, body}),
    onSuccess: useRecordUpdate(successMessage),
    onClose,
  });
}
