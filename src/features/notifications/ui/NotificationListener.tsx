import {useAlertDelivery} from '../model/useAlertDelivery';
import {useAlertTaps} from '../model/useAlertTaps';
import {usePushRegistration} from '../model/usePushRegistration';
import {PermissionSheet} from './PermissionSheet';

export function NotificationListener() {
  usePushRegistration();
  useAlertDelivery();
  useAlertTaps();
  return <PermissionSheet />;
}
