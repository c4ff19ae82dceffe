import {routes, type NotificationSubject} from '@vanside/contract';
import {useEffect, useEffectEvent} from 'react';
import {useOnlineAction} from '@/shared/api';
import {useIsShown} from '@/shared/navigation';
import {useUnreadNotificationCount} from './useUnreadNotificationCount';

/**
 * Marks the notifications about `subject`, or only about its record `subjectId`, as read each time
 * the calling screen is shown. After a failure they stay unread.
 */
export function useMarkSubjectRead(subject: NotificationSubject, subjectId?: string) {
  const unreadCount = useUnreadNotificationCount();
  const isReady = useIsShown() && unreadCount !== undefined;

  const {mutate} = useOnlineAction(async api => {
    const {items} = await api.call(routes.listNotifications, {query: {unreadOnly: true}});
    const matches = items.filter(
      item => item.subject === subject && (!subjectId || item.subjectId === subjectId),
    );
    await Promise.all(matches.map(({id}) => api.call(routes.markNotificationRead, {params: {id}})));
  });

  const markRead = useEffectEvent(() => {
    if (unreadCount) mutate();
  });
  useEffect(() => {
    if (isReady) markRead();
  }, [isReady, subject, subjectId]);
}
