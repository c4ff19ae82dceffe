import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import {View} from 'react-native';
import {Avatar} from '@/components/ui/avatar';
import {Card} from '@/components/ui/card';
import {SectionTitle} from '@/components/ui/section-title';
import {Text} from '@/components/ui/text';
import {useMe} from '@/shared/auth';
import {useDevice} from '@/shared/device';
import {phoneInWords} from '@/shared/lib';
import {useNavigate} from '@/shared/navigation';
import {Screen} from '@/shared/ui/Screen';
import {useSignOut} from '../model/useSignOut';
import {DisplayChoices} from './DisplayChoices';
import {NotificationSwitches} from './NotificationSwitches';
import {Shortcut, WorkShortcuts} from './Shortcuts';

// Beside the avatar, a longer name can break inside its words on a narrow phone.
const MAX_INLINE_NAME_LENGTH = 24;

export function MeScreen() {
  const me = useMe();
  const {appVersion} = useDevice();
  const {open} = useNavigate();
  const signOut = useSignOut();
  const isNameInline = me.name.length <= MAX_INLINE_NAME_LENGTH;

  return (
    <Screen title="Me" subtitle={me.role}>
      <Card className={isNameInline ? 'flex-row items-center gap-4' : ''}>
        <Avatar name={me.name} size="large" />
        <View className="shrink">
          <Text variant="title">{me.name}</Text>
          <Text tone="muted">{phoneInWords(me.phone)}</Text>
          <Text tone="muted">{me.fleet.name}</Text>
        </View>
      </Card>
      <WorkShortcuts me={me} />

      <SectionTitle title="Notifications" />
      <NotificationSwitches role={me.role} />

      <SectionTitle title="Display" />
      <DisplayChoices />

      <SectionTitle title="Account" />
      <Card divided>
        <Shortcut icon={Lock} title="Privacy" onPress={() => open('Privacy')} />
        <Shortcut icon={LogOut} title="Sign out" onPress={signOut} />
        <Shortcut
          icon={UserX}
          tone="danger"
          title="Delete account"
          onPress={() => open('DeleteAccount')}
        />
      </Card>

      <Text variant="small" className="text-center">
        Vanside {appVersion}
      </Text>
    </Screen>
  );
}
