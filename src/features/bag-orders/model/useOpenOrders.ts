import {countOf, limits, routes, type BagOrder} from '@vanside/contract';
import {useState} from 'react';
import {useToast} from '@/components/ui/toast';
import {usePages, useRead, useWrite} from '@/shared/api';
import {useErrorToast} from '@/shared/ui/useErrorToast';

const getOrderIds = (orders: readonly BagOrder[]) => orders.map(({id}) => id);

const usePickList = (wave?: string) =>
  useRead(routes.getPickList, {query: {wave}}, {keepPrevious: true});

export const useOpenOrderCount = () => usePickList().data?.orderCount;

function useFulfillMutation() {
  const showToast = useToast();
  const onError = useErrorToast();

  const undoMutation = useWrite(routes.reopenBagOrders, {
    action: 'Undoing',
    onError,
    onSuccess: ({items}) => showToast(`${countOf(items.length, 'order')} back on the list`),
  });

  return useWrite(routes.fulfillBagOrders, {
    action: 'Fulfilling',
    onError,
    onSuccess({items}, {body}) {
      const skippedCount = body.ids.length - items.length;
      const skippedMessage = `${countOf(skippedCount, 'order was', 'orders were')} already cancelled or fulfilled`;
      if (items.length === 0) return showToast(skippedMessage, {tone: 'danger'});
      const message = `${countOf(items.length, 'order')} fulfilled`;
      showToast(skippedCount > 0 ? `${message}; ${skippedMessage}` : message, {
        action: {
          label: 'Undo',
          onPress: () => undoMutation.mutate({body: {ids: getOrderIds(items)}}),
        },
      });
    },
  });
}

export function useOpenOrders() {
  const [wave, setWave] = useState<string>();
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const [note, setNote] = useState('');
  const pickList = usePickList(wave);
  const orders = usePages(
    routes.listOpenBagOrders,
    {query: {wave, limit: limits.pageRows}},
    {keepPrevious: true},
  );
  const fulfillMutation = useFulfillMutation();

  // An order that has left the list, by a cancel or a change of wave, is no longer selected.
  const selected = getOrderIds(orders.items).filter(id => checkedIds.includes(id));
  const areAllSelected = selected.length === orders.items.length;

  function clearSelection() {
    setCheckedIds([]);
    setNote('');
  }

  return {
    orders,
    pickList: pickList.data,
    refresh: () => Promise.all([orders.refetch(), pickList.refetch()]),
    wave,
    setWave,
    selected,
    areAllSelected,
    select: (id: string, isSelected: boolean) =>
      setCheckedIds(isSelected ? [...selected, id] : selected.filter(other => other !== id)),
    toggleAll: () => setCheckedIds(areAllSelected ? [] : getOrderIds(orders.items)),
    note,
    setNote,
    beingFulfilled: fulfillMutation.isPending ? fulfillMutation.variables.body.ids : [],
    fulfillOne: (id: string) => fulfillMutation.mutate({body: {ids: [id]}}),
    fulfillSelected: () =>
      fulfillMutation.mutate({body: {ids: selected, note}}, {onSuccess: clearSelection}),
  };
}
