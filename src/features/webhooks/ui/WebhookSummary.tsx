import type {Webhook} from '@vanside/contract';
import {View} from 'react-native';
import {Badge} from '@/components/ui/badge';
import {Banner} from '@/components/ui/banner';
import {Card, Divider} from '@/components/ui/card';
import {Text} from '@/components/ui/text';
import {EVENT_LABELS, formatFailedCount, getWebhookBadge} from '../model/labels';

export function WebhookSummary({
  webhook,
  onResendFailed,
}: {
  webhook: Webhook;
  onResendFailed: () => void;
}) {
  return (
    <>
      <Card>
        <View className="gap-1">
          <View className="flex-row items-center justify-between gap-3">
            <Text variant="overline">Sends to</Text>
            <Badge {...getWebhookBadge(webhook)} />
          </View>
          <Text selectable variant="strong">
            {webhook.url}
          </Text>
        </View>
        <Divider />
        <Text variant="small">{webhook.events.map(type => EVENT_LABELS[type]).join(', ')}</Text>
      </Card>
      {webhook.failedCount > 0 && (
        <Banner
          tone="caution"
          message={formatFailedCount(webhook.failedCount)}
          action={{label: 'Resend what was missed', onPress: onResendFailed}}
        />
      )}
    </>
  );
}
