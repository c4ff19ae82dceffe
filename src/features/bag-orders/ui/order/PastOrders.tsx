import type {BagLine, BagOrder} from '@vanside/contract';
import {Button} from '@/components/ui/button';
import {Card} from '@/components/ui/card';
import {SectionTitle} from '@/components/ui/section-title';
import {SkeletonRows} from '@/components/ui/skeleton';
import {Text} from '@/components/ui/text';
import {useIsOnline} from '@/shared/auth';
import {useNavigate} from '@/shared/navigation';
import type {OutboxItem} from '@/shared/outbox';
import type {usePastOrders} from '../../model/usePastOrders';
import {OrderRow} from './OrderRow';

const STATUSES = {
  sending: {label: 'Sending…', tone: 'info'},
  waiting: {label: 'Waiting to send', tone: 'info'},
  parked: {label: 'Not sent', tone: 'danger'},
  cancelled: {label: 'Cancelled', tone: 'neutral'},
  Requested: {label: 'Requested', tone: 'caution'},
  Fulfilled: {label: 'Fulfilled', tone: 'good'},
} as const;

interface PastOrdersProps extends ReturnType<typeof usePastOrders> {
  onOrderAgain: (lines: readonly BagLine[]) => void;
}

export function PastOrders({orders, unsent, cancel, onOrderAgain}: PastOrdersProps) {
  const {open} = useNavigate();
  const queuedStatus = useIsOnline() ? STATUSES.sending : STATUSES.waiting;

  function renderQueuedOrder({clientId, payload, queuedAt, parkedReason}: OutboxItem<'bag-order'>) {
    return (
      <OrderRow
        key={clientId}
        order={{...payload, createdAt: queuedAt}}
        status={parkedReason ? STATUSES.parked : queuedStatus}
        error={parkedReason}
        actions={parkedReason ? [{label: 'Retry or discard', onPress: () => open('Outbox')}] : []}
      />
    );
  }

  function renderOrder(order: BagOrder) {
    const status = order.cancelledAt ? 'cancelled' : order.status;
    const reorderAction = {label: 'Order again', onPress: () => onOrderAgain(order.lines)};
    const cancelAction = {label: 'Cancel', isDanger: true, onPress: () => cancel(order)};
    return (
      <OrderRow
        key={order.clientId}
        order={order}
        status={STATUSES[status]}
        actions={status === 'Requested' ? [reorderAction, cancelAction] : [reorderAction]}
      />
    );
  }

  const rows = [...unsent.map(renderQueuedOrder), ...orders.items.map(renderOrder)];
  return (
    <>
      <SectionTitle title="Past orders" />
      {rows.length > 0 && <Card divided>{rows}</Card>}
      {orders.isPending && <SkeletonRows count={2} />}
      {(orders.isLoadingError || orders.isFetchNextPageError) && (
        <Text variant="small">{orders.error?.message}</Text>
      )}
      {!!orders.data && rows.length === 0 && (
        <Text variant="small">
          None yet. Your orders will be listed here, ready to order again.
        </Text>
      )}
      {orders.hasNextPage && (
        <Button
          variant="ghost"
          size="medium"
          label="Show older orders"
          onPress={orders.fetchNextPage}
        />
      )}
    </>
  );
}
