import {routes} from '@vanside/contract';
import {useState} from 'react';
import {useConfirm} from '@/components/ui/confirm';
import {useToast} from '@/components/ui/toast';
import {usePages, useRead, useWrite} from '@/shared/api';
import {useNavigate} from '@/shared/navigation';
import {useErrorToast} from '@/shared/ui/useErrorToast';

export function useWebhook(id: string) {
  const {back} = useNavigate();
  const confirm = useConfirm();
  const showToast = useToast();
  const [isFormOpen, setFormOpen] = useState(false);
  const [selectedDeliveryId, selectDelivery] = useState<string>();

  const input = {params: {id}};
  const webhookQuery = useRead(routes.listWebhooks, undefined, {
    select: ({items}) => items.find(webhook => webhook.id === id) ?? null,
  });
  const deliveriesQuery = usePages(routes.listWebhookDeliveries, input);

  const onError = useErrorToast();
  const testMutation = useWrite(routes.testWebhook, {action: 'A test', onError});
  const resendMutation = useWrite(routes.resendFailedWebhookDeliveries, {
    action: 'Resending',
    onError,
  });
  const deleteMutation = useWrite(routes.deleteWebhook, {
    action: 'Deleting',
    onError,
    onSuccess: () => showToast('Webhook deleted'),
  });

  async function deleteWebhook() {
    const isConfirmed = await confirm({
      title: 'Delete this webhook?',
      message: "Its log goes too, and events that are waiting won't be sent.",
      confirmLabel: 'Delete',
      danger: true,
    });
    if (isConfirmed) deleteMutation.mutate(input, {onSuccess: back});
  }

  return {
    webhookQuery,
    deliveriesQuery,
    refetchQueries: () => Promise.all([webhookQuery.refetch(), deliveriesQuery.refetch()]),
    isFormOpen,
    setFormOpen,
    selectedDelivery: deliveriesQuery.items.find(delivery => delivery.id === selectedDeliveryId),
    selectDelivery,
    isSendingTest: testMutation.isPending,
    sendTest: () => testMutation.mutate(input),
    resendFailed: () => resendMutation.mutate(input),
    deleteWebhook,
  };
}
