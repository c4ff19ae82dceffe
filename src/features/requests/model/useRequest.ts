import {awaitsDecision, routes} from '@vanside/contract';
import {useState} from 'react';
import {useConfirm} from '@/components/ui/confirm';
import {useToast} from '@/components/ui/toast';
import {useMarkSubjectRead} from '@/entities/notification';
import {applyListFallback, findCachedListItem, useRead, useWrite} from '@/shared/api';
import {useMe, useSession} from '@/shared/auth';
import {useErrorToast} from '@/shared/ui/useErrorToast';
import type {DraftDecision} from './useDecisionForm';

export function useRequest(id: string) {
  const {queryClient} = useSession();
  const isDriver = useMe().role === 'Driver';
  const confirm = useConfirm();
  const showToast = useToast();
  const [decision, setDecision] = useState<DraftDecision>();

  const listRoute = isDriver ? routes.listRequests : routes.listApprovals;
  const query = applyListFallback(
    useRead(routes.getRequest, {params: {id}}),
    findCachedListItem(queryClient, listRoute, id),
    awaitsDecision,
  );
  const request = query.data;
  useMarkSubjectRead('request', id);

  const cancellation = useWrite(routes.cancelRequest, {
    action: 'Cancelling',
    onSuccess: () => showToast('Request cancelled'),
    onError: useErrorToast(),
  });

  async function cancelRequest() {
    const isConfirmed = await confirm({
      title: 'Cancel this request?',
      message: 'HR will no longer decide it. You can send a new one later.',
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep it',
      danger: true,
    });
    if (isConfirmed) cancellation.mutate({params: {id}});
  }

  return {
    query,
    pendingRequest: request && awaitsDecision(request) ? request : undefined,
    othersOff: isDriver ? undefined : query.detail?.othersOff,
    isDriver,
    decision,
    setDecision,
    cancelRequest,
    isCancelling: cancellation.isPending,
  };
}
