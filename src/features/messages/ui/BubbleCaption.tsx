import Clock from 'lucide-react-native/icons/clock';
import {View} from 'react-native';
import {Button} from '@/components/ui/button';
import {Icon} from '@/components/ui/icon';
import {Text} from '@/components/ui/text';
import {useMe} from '@/shared/auth';
import {useFleetClock} from '@/shared/lib';
import type {OutboxItem} from '@/shared/outbox';
import {useOutboxItemActions} from '@/shared/ui/useOutboxItemActions';
import {formatSenderName} from '../model/format';
import type {Bubble} from '../model/timeline';

function SendError({outboxItem: {clientId, parkedReason}}: {outboxItem: OutboxItem}) {
  const {retryItem, discardItem} = useOutboxItemActions(clientId);

  return (
    <View className="max-w-full items-end pt-1">
      <Text role="alert" variant="caption" tone="danger" className="text-right">
        Not sent. {parkedReason}
      </Text>
      <View className="-mr-3 flex-row">
        <Button variant="ghost" size="medium" tone="danger" label="Discard" onPress={discardItem} />
        <Button variant="ghost" size="medium" label="Retry" onPress={retryItem} />
      </View>
    </View>
  );
}

/** The sender, time and delivery status under a group of bubbles. */
export function BubbleCaption({bubble}: {bubble: Bubble}) {
  const {message, outboxItem, status, isOutgoing} = bubble;
  const me = useMe();
  const clock = useFleetClock();
  if (outboxItem?.parkedReason) return <SendError outboxItem={outboxItem} />;

  const isFromStaff = me.role === 'Driver' ? !isOutgoing : isOutgoing;
  const showsSender = isFromStaff && message?.senderId !== me.id;
  const parts = [
    message && showsSender && formatSenderName(message.senderName),
    message && clock.timeOf(message.sentAt),
    status,
  ];
  return (
    <View className="max-w-full flex-row items-center gap-1 pt-1">
      {outboxItem && <Icon as={Clock} size={13} tone="muted" />}
      <Text variant="caption" className="shrink">
        {parts.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}
