import {routes, type RequestType} from '@vanside/contract';
import {useState} from 'react';
import type {Choice} from '@/components/ui/chip';
import {usePages, useRead} from '@/shared/api';
import type {DraftDecision} from './useDecisionForm';

export const usePendingCount = () => useRead(routes.countApprovals).data?.total;

export function useApprovals() {
  const [typeFilter, setTypeFilter] = useState<RequestType>();
  const [decision, setDecision] = useState<DraftDecision>();
  const query = usePages(routes.listApprovals, {query: {type: typeFilter}});
  const counts = useRead(routes.countApprovals).data;

  const typeOptions: Choice<RequestType | undefined>[] = [
    {value: undefined, label: 'All'},
    {value: 'CallOut', label: 'Call-outs', count: counts?.callOuts},
    {value: 'TimeOff', label: 'Time off', count: counts?.timeOff},
    {value: 'Concern', label: 'Concerns', count: counts?.concerns},
  ];
  return {
    query,
    pendingCount: counts?.total,
    typeOptions,
    typeFilter,
    setTypeFilter,
    decision,
    setDecision,
  };
}
