import {countOf, limits, routes, type BagOrder} from '@vanside/contract';
import {useState} from 'react';
import {useToast} from '@/components/ui/toast';
import {usePages, useRead, useWrite} from '@/shared/api';

const idsOf = (orders: readonly BagOrder[]) => orders.map(({id}) => id);

const usePickList = (wave?: string) =>
  useRead(routes.getPickList, {query: {wave}}, {keepPrevious: true});

export const useOpenOrderCount = () => usePickList().data?.orderCount;

function useFulfilling() {
  const toast = useToast();
  const onError = (error: Error) => toast(error.message, {tone: 'danger'});

  const undo = useWrite(routes.reopenBagOrders, {
    action: 'Undoing',
    onError,
    onSuccess: ({items}) => toast(`${countOf(items.length, 'order')} back on the list`),
  });

  return useWrite(routes.fulfillBagOrders, {
    action: 'Fulfilling',
    onError,
    onSuccess({items}, {body}) {
      const missed = body.ids.length - items.length;
      const closed = `${countOf(missed, 'order was', 'orders were')} already cancelled or fulfilled`;
      if (items.length === 0) return toast(closed, {tone: 'danger'});
      toast(`${countOf(items.length, 'order')} fulfilled${missed > 0 ? `; ${closed}` : ''}`, {
        action: {label: 'Undo', onPress: () => undo.mutate({body: {ids: idsOf(items)}})},
      });
    },
  });
}

export function useOpenOrders() {
  const [wave, setWave] = useState<string>();
  const [ticked, setTicked] = useState<string[]>([]);
  const [note, setNote] = useState('');
  const pickList = usePickList(wave);
  const orders = usePages(
    routes.listOpenBagOrders,
    {query: {wave, limit: limits.pageRows}},
    {keepPrevious: true},
  );
  const fulfilling = useFulfilling();

  // An order that has left the list, by a cancel or a change of wave, is no longer selected.
  const selected = idsOf(orders.items).filter(id => ticked.includes(id));
  const areAllSelected = selected.length === orders.items.length;

  function startAfresh() {
    setTicked([]);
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
      setTicked(isSelected ? [...selected, id] : selected.filter(other => other !== id)),
    toggleAll: () => setTicked(areAllSelected ? [] : idsOf(orders.items)),
    note,
    setNote,
    beingFulfilled: fulfilling.isPending ? fulfilling.variables.body.ids : [],
    fulfillOne: (id: string) => fulfilling.mutate({body: {ids: [id]}}),
    fulfillSelected: () =>
      fulfilling.mutate({body: {ids: selected, note}}, {onSuccess: startAfresh}),
  };
}
