import {WEBHOOK_LOG_RETENTION_DAYS, type Webhook} from '@vanside/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import {Badge} from '@/components/ui/badge';
import {Button} from '@/components/ui/button';
import {IconButton} from '@/components/ui/icon-button';
import {ListRow} from '@/components/ui/list-row';
import {useFleetClock} from '@/shared/lib';
import type {ScreenParams} from '@/shared/navigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {PagedList} from '@/shared/ui/PagedList';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {EVENT_LABELS, getDeliveryBadge} from '../model/labels';
import {useWebhook} from '../model/useWebhook';
import {DeliverySheet} from './DeliverySheet';
import {WebhookFormSheet} from './WebhookFormSheet';
import {WebhookSummary} from './WebhookSummary';

export function WebhookScreen({id}: ScreenParams['Webhook']) {
  const clock = useFleetClock();
  const {webhookQuery, selectedDelivery, selectDelivery, setFormOpen, ...model} = useWebhook(id);
  const closeForm = () => setFormOpen(false);

  const actions = (
    <>
      <IconButton
        variant="header"
        icon={Pencil}
        label="Edit webhook"
        onPress={() => setFormOpen(true)}
      />
      <IconButton
        variant="header"
        icon={Trash}
        label="Delete webhook"
        onPress={model.deleteWebhook}
      />
    </>
  );
  const footer = (
    <Button icon={Send} label="Send a test" busy={model.isSendingTest} onPress={model.sendTest} />
  );

  const renderLog = (webhook: Webhook) => (
    <PagedList
      query={model.deliveriesQuery}
      onRefresh={model.refetchQueries}
      keyOf={delivery => delivery.id}
      sectionOf={delivery => clock.dayOf(delivery.createdAt)}
      header={<WebhookSummary webhook={webhook} onResendFailed={model.resendFailed} />}
      empty={
        <EmptyState
          icon={Send}
          title="Nothing sent yet"
          message={`Send a test to check the connection. Events stay here for ${WEBHOOK_LOG_RETENTION_DAYS} days.`}
        />
      }
      renderItem={delivery => (
        <ListRow
          title={EVENT_LABELS[delivery.type]}
          subtitle={[delivery.personName, clock.timeOf(delivery.createdAt)]
            .filter(Boolean)
            .join(' · ')}
          trailing={<Badge {...getDeliveryBadge(delivery)} />}
          onPress={() => selectDelivery(delivery.id)}
        />
      )}
    />
  );

  return (
    <Screen
      title="Webhook"
      scroll={false}
      actions={webhookQuery.data && actions}
      footer={webhookQuery.data && footer}>
      <QueryView query={webhookQuery}>
        {webhook =>
          webhook ? (
            renderLog(webhook)
          ) : (
            <EmptyState icon={Trash} title="This webhook was deleted" />
          )
        }
      </QueryView>
      {model.isFormOpen && webhookQuery.data && (
        <WebhookFormSheet webhook={webhookQuery.data} onClose={closeForm} />
      )}
      {selectedDelivery && (
        <DeliverySheet delivery={selectedDelivery} onClose={() => selectDelivery(undefined)} />
      )}
    </Screen>
  );
}
