import {bagsInWords, routes, type BagOrder} from '@vanside/contract';
import {useConfirm} from '@/components/ui/confirm';
import {useToast} from '@/components/ui/toast';
import {usePages, useWrite} from '@/shared/api';
import {useOutboxItems} from '@/shared/outbox';
import {PAST_ORDERS} from './courier';

export function usePastOrders() {
  const confirm = useConfirm();
  const toast = useToast();
  const orders = usePages(routes.listBagOrders, PAST_ORDERS);
  const cancelling = useWrite(routes.cancelBagOrder, {
    action: 'Cancelling',
    onSuccess: () => toast('Order cancelled'),
    onError: error => toast(error.message, {tone: 'danger'}),
  });

  // After a lost reply, an order is on the server and still in the outbox.
  const unsent = useOutboxItems('bag-order')
    .filter(({clientId}) => !orders.items.some(order => order.clientId === clientId))
    .reverse();

  async function cancel({id, lines}: BagOrder) {
    const isSure = await confirm({
      title: 'Cancel this order?',
      message: bagsInWords(lines),
      confirmLabel: 'Cancel order',
      cancelLabel: 'Keep order',
      danger: true,
    });
    if (isSure) cancelling.mutate({params: {id}});
  }

  return {orders, unsent, cancel};
}
