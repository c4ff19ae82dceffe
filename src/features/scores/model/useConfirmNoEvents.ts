import {routes} from '@vanside/contract';
import {useConfirm} from '@/components/ui/confirm';
import {useToast} from '@/components/ui/toast';
import {messageOf, useWrite} from '@/shared/api';

export function useConfirmNoEvents() {
  const confirm = useConfirm();
  const toast = useToast();
  const mutation = useWrite(routes.confirmNoEvents, {
    action: 'Confirming',
    onError: error => toast(messageOf(error), {tone: 'danger'}),
  });

  return async (weekStart: string) => {
    const isConfirmed = await confirm({
      title: 'No safety events that week?',
      message:
        'Scores that wait only for this are published. An event that arrives later still counts.',
      confirmLabel: 'There were none',
    });
    if (isConfirmed) mutation.mutate({body: {weekStart}});
  };
}
