import {yupResolver} from '@hookform/resolvers/yup';
import {WEBHOOK_EVENT_TYPES, routes, webhookBody, type Webhook} from '@vanside/contract';
import {useForm} from 'react-hook-form';
import {useFormSubmit} from '@/shared/api';

/** `secret` is present only for a newly created webhook. */
export type SavedWebhook = Webhook & {secret?: string};

/** Updates `webhook`, or creates one when it is undefined. */
export function useWebhookForm(
  webhook: Webhook | undefined,
  onClose: () => void,
  onSaved?: (saved: SavedWebhook) => void,
) {
  const form = useForm({
    resolver: yupResolver(webhookBody),
    defaultValues: {url: webhook?.url ?? '', events: webhook?.events ?? [...WEBHOOK_EVENT_TYPES]},
  });
  return useFormSubmit(form, {
    action: 'Saving',
    sendValues: (api, body) =>
      webhook
        ? api.call(routes.updateWebhook, {params: {id: webhook.id}, body})
        : api.call(routes.createWebhook, {body}),
    onSuccess: onSaved,
    onClose,
  });
}
