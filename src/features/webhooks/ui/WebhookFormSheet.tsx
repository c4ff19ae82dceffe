import {WEBHOOK_EVENT_TYPES, type Webhook} from '@vanside/contract';
import {CheckboxGroupField, TextField} from '@/shared/ui/fields';
import {FormSheet} from '@/shared/ui/FormSheet';
import {EVENT_LABELS} from '../model/labels';
import {useWebhookForm, type SavedWebhook} from '../model/useWebhookForm';

const EVENT_OPTIONS = WEBHOOK_EVENT_TYPES.map(type => ({value: type, label: EVENT_LABELS[type]}));

interface WebhookFormSheetProps {
  webhook?: Webhook;
  onSaved?: (webhook: SavedWebhook) => void;
  onClose: () => void;
}

export function WebhookFormSheet({webhook, onSaved, onClose}: WebhookFormSheetProps) {
  const {control, ...form} = useWebhookForm(webhook, onClose, onSaved);

  return (
    <FormSheet
      form={form}
      title={webhook ? 'Edit webhook' : 'New webhook'}
      description="Events carry IDs and dates, never names or reasons."
      submitLabel={webhook ? 'Save' : 'Add webhook'}>
      <TextField
        control={control}
        name="url"
        label="Web address"
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <CheckboxGroupField
        control={control}
        name="events"
        label="Events to send"
        options={EVENT_OPTIONS}
      />
    </FormSheet>
  );
}
