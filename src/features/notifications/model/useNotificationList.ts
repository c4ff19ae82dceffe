import {routes, type NotificationRecord} from '@vanside/contract';
import {useCallback, useState} from 'react';
import {useUnreadNotificationCount} from '@/entities/notification';
import {usePages, useWrite} from '@/shared/api';
import {useFleetClock} from '@/shared/lib';
import {useErrorToast} from '@/shared/ui/useErrorToast';
import {useOpenNotification} from './useOpenNotification';

export function useNotificationList() {
  const [unreadOnly, setUnreadOnly] = useState(false);
  const query = usePages(routes.listNotifications, {query: {unreadOnly}});
  const unreadCount = useUnreadNotificationCount() ?? 0;
  const openNotification = useOpenNotification();
  const clock = useFleetClock();
  const markAll = useWrite(routes.markAllNotificationsRead, {
    action: 'Marking as read',
    onError: useErrorToast(),
  });
  const getSectionTitle = useCallback(
    ({createdAt}: NotificationRecord) => clock.dayOf(createdAt, 'dddd, MMM D'),
    [clock],
  );

  return {
    query,
    unreadCount,
    unreadOnly,
    setUnreadOnly,
    getSectionTitle,
    openNotification,
    isMarkingAllRead: markAll.isPending,
    markAllRead: () => markAll.mutate({}),
  };
}
