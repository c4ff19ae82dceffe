import {routes, type WebhookDelivery} from '@vanside/contract';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {View} from 'react-native';
import {Badge} from '@/components/ui/badge';
import {Banner} from '@/components/ui/banner';
import {Button} from '@/components/ui/button';
import {Fact} from '@/components/ui/fact';
import {Sheet} from '@/components/ui/sheet';
import {Text} from '@/components/ui/text';
import {messageOf, useWrite} from '@/shared/api';
import {useFleetClock} from '@/shared/lib';
import {EVENT_LABELS, formatDeliveryError, getDeliveryBadge} from '../model/labels';

export function DeliverySheet({
  delivery,
  onClose,
}: {
  delivery: WebhookDelivery;
  onClose: () => void;
}) {
  const clock = useFleetClock();
  const resendMutation = useWrite(routes.resendWebhookDelivery, {action: 'Resending'});
  const {id, type, personName, createdAt, attemptCount, lastAttemptAt, nextAttemptAt} = delivery;
  const errorMessage = formatDeliveryError(delivery);

  return (
    <Sheet
      open
      title={EVENT_LABELS[type]}
      description={[personName, clock.dayAndTimeOf(createdAt)].filter(Boolean).join(' · ')}
      onClose={onClose}
      footer={
        <>
          {resendMutation.error && (
            <Banner tone="danger" message={messageOf(resendMutation.error)} />
          )}
          <Button
            icon={RotateCw}
            label="Resend"
            busy={resendMutation.isPending}
            onPress={() => resendMutation.mutate({params: {id}})}
          />
        </>
      }>
      <Badge {...getDeliveryBadge(delivery)} />
      {!!errorMessage && <Text>{errorMessage}</Text>}
      <View className="flex-row flex-wrap gap-x-6 gap-y-3">
        <Fact label="Tries" value={attemptCount} />
        {!!lastAttemptAt && <Fact label="Last try" value={clock.dayAndTimeOf(lastAttemptAt)} />}
        {!!nextAttemptAt && <Fact label="Next try" value={clock.dayAndTimeOf(nextAttemptAt)} />}
      </View>
    </Sheet>
  );
}
