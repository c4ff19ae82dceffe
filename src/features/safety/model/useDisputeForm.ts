import {yupResolver} from '@hookform/resolvers/yup';
import {routes, safetyDisputeBody} from '@vanside/contract';
import {useForm} from 'react-hook-form';
import {useToast} from '@/components/ui/toast';
import {useFormSubmit} from '@/shared/api';

export function useDisputeForm(eventId: string, onClose: () => void) {
  const showToast = useToast();
  const form = useForm({resolver: yupResolver(safetyDisputeBody), defaultValues: {reason: ''}});
  const submission = useFormSubmit(form, {
    action: 'Sending a dispute',
    sendValues: (api, body) => api.call(routes.disputeSafetyEvent, {params: {id: eventId}, body}),
    onSuccess: () => showToast('Dispute sent'),
    onClose,
  });

  function appendReason(sentence: string) {
    const reason = form.getValues('reason');
    if (reason.includes(sentence)) return;
    form.setValue('reason', `${reason.trimEnd()} ${sentence}. `.trimStart(), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return {...submission, appendReason};
}
