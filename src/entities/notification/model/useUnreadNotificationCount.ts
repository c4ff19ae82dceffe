import {routes} from '@vanside/contract';
import {useRead} from '@/shared/api';

export function useUnreadNotificationCount() {
  return useRead(routes.getUnreadNotifications, {}, {select: unread => unread.count}).data;
}
