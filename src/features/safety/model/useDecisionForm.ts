import {yupResolver} from '@hookform/resolvers/yup';
import {routes, safetyDecisionBody, type SafetyDecision} from '@vanside/contract';
import {useForm} from 'react-hook-form';
import {useToast} from '@/components/ui/toast';
import {useFormSubmit} from '@/shared/api';

export type Outcome = SafetyDecision['outcome'];

export function useDecisionForm(eventId: string, outcome: Outcome, onClose: () => void) {
  const showToast = useToast();
  const form = useForm({
    resolver: yupResolver(safetyDecisionBody),
    defaultValues: {outcome, comment: ''},
  });
  return useFormSubmit(form, {
    action: 'A decision',
    sendValues: (api, body) => api.call(routes.decideSafetyEvent, {params: {id: eventId}, body}),
    onSuccess: () => showToast(`Event ${outcome.toLowerCase()}`),
    onClose,
  });
}
