import {bagsInWords, routes, type BagOrder} from '@vanside/contract';
import {useConfirm} from '@/components/ui/confirm';
import {useToast} from '@/components/ui/toast';
import {useMarkSubjectRead} from '@/entities/notification';
import {usePages, useWrite} from '@/shared/api';
import {useOutboxItems} from '@/shared/outbox';
import {useErrorToast} from '@/shared/ui/useErrorToast';
import {PAST_ORDERS} from './courier';

export function usePastOrders() {
  useMarkSubjectRead('bag-order');
  const confirm = useConfirm();
  const showToast = useToast();
  const orders = usePages(routes.listBagOrders, PAST_ORDERS);
  const cancelMutation = useWrite(routes.cancelBagOrder, {
    action: 'Cancelling',
    onSuccess: () => showToast('Order cancelled'),
    onError: useErrorToast(),
  });

  // After a lost reply, an order is on the server and still in the outbox.
  const unsent = useOutboxItems('bag-order')
    .filter(({clientId}) => !orders.items.some(order => order.clientId === clientId))
    .reverse();

  async function cancel({id, lines}: BagOrder) {
    const isConfirmed = await confirm({
      title: 'Cancel this order?',
      message: bagsInWords(lines),
      confirmLabel: 'Cancel order',
      cancelLabel: 'Keep order',
      danger: true,
    });
    if (isConfirmed) cancelMutation.mutate({params: {id}});
  }

  return {orders, unsent, cancel};
}
