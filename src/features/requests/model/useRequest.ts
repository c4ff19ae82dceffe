import {awaitsDecision, routes} from '@vanside/contract';
import {useState} from 'react';
import {useConfirm} from '@/components/ui/confirm';
import {useToast} from '@/components/ui/toast';
import {hasStatus, useRead, useWrite} from '@/shared/api';
import {findCachedListItem} from '@/shared/api/findCachedListItem';
import {useMe, useSession} from '@/shared/auth';
import type {DraftDecision} from './useDecisionForm';

export function useRequest(id: string) {
  const {queryClient} = useSession();
  const isDriver = useMe().role === 'Driver';
  const confirm = useConfirm();
  const showToast = useToast();
  const [decision, setDecision] = useState<DraftDecision>();

  const query = useRead(routes.getRequest, {params: {id}});
  const listItem = findCachedListItem(
    queryClient,
    isDriver ? routes.listRequests : routes.listApprovals,
    id,
  );
  const request = hasStatus(query.error, 404) ? undefined : (query.data ?? listItem);

  const cancellation = useWrite(routes.cancelRequest, {
    action: 'Cancelling',
    onSuccess: () => showToast('Request cancelled'),
    onError: ({message}) => showToast(message, {tone: 'danger'}),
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
    query: {...query, data: request},
    pendingRequest: request && awaitsDecision(request) ? request : undefined,
    othersOff: isDriver ? undefined : query.data?.othersOff,
    isDriver,
    decision,
    setDecision,
    cancelRequest,
    isCancelling: cancellation.isPending,
  };
}
