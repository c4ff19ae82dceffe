import Bell from 'lucide-react-native/icons/bell';
import {IconButton} from '@/components/ui/icon-button';
import {useNavigate} from '@/shared/navigation';
import {useUnreadNotificationCount} from '../model/useUnreadNotificationCount';

export function NotificationBell() {
  const unreadCount = useUnreadNotificationCount();
  const {open} = useNavigate();

  return (
    <IconButton
      variant="header"
      icon={Bell}
      label="Notifications"
      count={unreadCount}
      onPress={() => open('Notifications')}
    />
  );
}
