import BellOff from 'lucide-react-native/icons/bell-off';
import {Banner} from '@/components/ui/banner';
import {useMe} from '@/shared/auth';
import {usePermission} from '@/shared/lib';
import {getPermissionReason} from '../model/permissionReason';

/** Renders nothing once the notification permission is granted. */
export function NotificationPermissionBanner() {
  const {role} = useMe();
  const {state, request, openSettings} = usePermission('notifications');
  if (state === undefined || state === 'granted') return null;

  return (
    <Banner
      tone="caution"
      icon={BellOff}
      title="Notifications are off"
      message={getPermissionReason(role)}
      action={
        state === 'askable'
          ? {label: 'Turn on', onPress: request}
          : {label: 'Open settings', onPress: openSettings}
      }
    />
  );
}
