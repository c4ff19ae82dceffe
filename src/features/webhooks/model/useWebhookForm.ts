import {yupResolver} from '@hookform/resolvers/yup';
import {
  WEBHOOK_EVENT_TYPES,
  routes,
  webhookBody,
  type Webhook,
  type WebhookInput,
} from '@vanside/contract';
import {useForm} from 'react-hook-form';
import {showErrorOnForm, useOnlineAction} from '@/shared/api';

/** `secret` is present only for a newly created webhook. */
export type SavedWebhook = Webhook & {secret?: string};

/** Updates `webhook`, or creates one when it is undefined. */
export function useWebhookForm(
  webhook: Webhook | undefined,
  onSaved: (saved: SavedWebhook) => void,
) {
  const form = useForm({
    resolver: yupResolver(webhookBody),
    defaultValues: {url: webhook?.url ?? '', events: webhook?.events ?? [...WEBHOOK_EVENT_TYPES]},
  });
  const saveMutation = useOnlineAction(
    (api, body: WebhookInput) =>
      webhook
        ? api.call(routes.updateWebhook, {params: {id: webhook.id}, body})
        : api.call(routes.createWebhook, {body}),
    {action: 'Saving', onSuccess: onSaved, onError: error => showErrorOnForm(form, error)},
  );

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    formError: form.formState.errors.root?.message,
    isSaving: saveMutation.isPending,
    submitForm: form.handleSubmit(body => saveMutation.mutate(body)),
  };
}
