import {deskOf, type Person} from '@vanside/contract';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import {View} from 'react-native';
import {Avatar} from '@/components/ui/avatar';
import {Badge} from '@/components/ui/badge';
import {Button} from '@/components/ui/button';
import {Card, Divider} from '@/components/ui/card';
import {Fact} from '@/components/ui/fact';
import {Text} from '@/components/ui/text';
import {useMe} from '@/shared/auth';
import {phoneInWords, useCall} from '@/shared/lib';
import {useNavigate} from '@/shared/navigation';

const half = {variant: 'outline', size: 'medium', className: 'grow basis-32'} as const;

function AccountBadge({active, authSub}: Person) {
  if (!active) return <Badge label="Inactive" />;
  return authSub ? (
    <Badge tone="good" label="Active" />
  ) : (
    <Badge tone="caution" label="Hasn't signed in yet" />
  );
}

export function ContactCard({person}: {person: Person}) {
  const {id, name, phone, role, externalId, payrollId} = person;
  const me = useMe();
  const call = useCall();
  const {open} = useNavigate();

  return (
    <Card>
      <View className="flex-row items-center gap-4">
        <Avatar name={name} size="large" />
        <View className="flex-1 gap-1.5">
          <Text selectable variant="button" tone="ink">
            {phone ? phoneInWords(phone) : 'No phone number'}
          </Text>
          <AccountBadge {...person} />
        </View>
      </View>
      {!!phone && id !== me.id && (
        <View className="flex-row flex-wrap gap-2">
          <Button {...half} icon={Phone} label="Call" onPress={() => call(phone)} />
          {role === 'Driver' && (
            <Button
              {...half}
              icon={MessageCircle}
              label="Message"
              onPress={() =>
                open('Thread', {driverId: id, driverName: name, kind: deskOf(me.role)})
              }
            />
          )}
        </View>
      )}
      <Divider />
      <View className="flex-row flex-wrap gap-2">
        <Fact label="Outside ID" value={externalId ?? 'Not set'} className="grow basis-32" />
        <Fact label="Payroll ID" value={payrollId ?? 'Not set'} className="grow basis-32" />
      </View>
    </Card>
  );
}
