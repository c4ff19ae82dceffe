import {WEBHOOK_EVENT_TYPES, type Webhook} from '@vanside/contract';
import {Banner} from '@/components/ui/banner';
import {Button} from '@/components/ui/button';
import {Sheet} from '@/components/ui/sheet';
import {CheckboxGroupField, TextField} from '@/shared/ui/fields';
import {EVENT_LABELS} from '../model/labels';
import {useWebhookForm, type SavedWebhook} from '../model/useWebhookForm';

const EVENT_OPTIONS = WEBHOOK_EVENT_TYPES.map(type => ({value: type, label: EVENT_LABELS[type]}));

interface WebhookFormSheetProps {
  webhook?: Webhook;
  onSaved: (webhook: SavedWebhook) => void;
  onClose: () => void;
}

export function WebhookFormSheet({webhook, onSaved, onClose}: WebhookFormSheetProps) {
  const {control, isDirty, formError, isSaving, submitForm} = useWebhookForm(webhook, onSaved);

  return (
    <Sheet
      open
      title={webhook ? 'Edit webhook' : 'New webhook'}
      description="Events carry IDs and dates, never names or reasons."
      dirty={isDirty}
      onClose={onClose}
      footer={
        <>
          {!!formError && <Banner tone="danger" message={formError} />}
          <Button label={webhook ? 'Save' : 'Add webhook'} busy={isSaving} onPress={submitForm} />
        </>
      }>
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
    </Sheet>
  );
}
