import {routes} from '@vanside/contract';
import {useState} from 'react';
import {useRead} from '@/shared/api';
import {useNavigate} from '@/shared/navigation';
import type {SavedWebhook} from './useWebhookForm';

export function useWebhooks() {
  const {open} = useNavigate();
  const query = useRead(routes.listWebhooks);
  const [isFormOpen, setFormOpen] = useState(false);
  const [createdWebhook, setCreatedWebhook] = useState<SavedWebhook>();

  function openWebhook(id: string) {
    setCreatedWebhook(undefined);
    open('Webhook', {id});
  }

  return {
    query,
    isFormOpen,
    setFormOpen,
    createdWebhook,
    showSecret: setCreatedWebhook,
    openWebhook,
  };
}
