import {routes} from '@vanside/contract';
import {useToast} from '@/components/ui/toast';
import {useWrite} from '@/shared/api';
import {useErrorToast} from '@/shared/ui/useErrorToast';

export function useReviewEvent(eventId: string) {
  const showToast = useToast();
  const mutation = useWrite(routes.reviewSafetyEvent, {
    action: 'Marking it as reviewed',
    onSuccess: () => showToast('Marked as reviewed'),
    onError: useErrorToast(),
  });
  return {
    isSaving: mutation.isPending,
    reviewEvent: () => mutation.mutate({params: {id: eventId}}),
  };
}
