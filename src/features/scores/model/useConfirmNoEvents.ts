import {routes} from '@vanside/contract';
import {useConfirm} from '@/components/ui/confirm';
import {useWrite} from '@/shared/api';
import {useErrorToast} from '@/shared/ui/useErrorToast';

export function useConfirmNoEvents() {
  const confirm = useConfirm();
  const mutation = useWrite(routes.confirmNoEvents, {
    action: 'Confirming',
    onError: useErrorToast(),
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
