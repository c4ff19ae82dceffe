import {routes} from '@vanside/contract';
import {useToast} from '@/components/ui/toast';
import {messageOf, useWrite} from '@/shared/api';

export function useReviewEvent(eventId: string) {
  const showToast = useToast();
  const mutation = useWrite(routes.reviewSafetyEvent, {
    action: 'Marking it as reviewed',
    onSuccess: () => showToast('Marked as reviewed'),
    onError: error => showToast(messageOf(error), {tone: 'danger'}),
  });
  return {
    isSaving: mutation.isPending,
    reviewEvent: () => mutation.mutate({params: {id: eventId}}),
  };
}
