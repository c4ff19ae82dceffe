import {routes} from '@vanside/contract';
import {handle} from '../../platform/http';
import {countUnread, listNotifications, listRecentUnread} from './queries';
import {markAllNotificationsRead, markNotificationRead} from './read-state';

export const handlers = [
  handle(routes.listNotifications, ({caller, query}, {db}) => listNotifications(db, caller, query)),

  handle(routes.getUnreadNotifications, async ({caller, now}, {db}) => {
    const count = await countUnread(db, caller);
    return {count, recent: count > 0 ? await listRecentUnread(db, caller, now) : []};
  }),

  handle(routes.markNotificationRead, ({caller, params, now}, {db}) =>
    markNotificationRead(db, caller, params.id, now),
  ),

  handle(routes.markAllNotificationsRead, ({caller, now}, {db}) =>
    markAllNotificationsRead(db, caller, now),
  ),
];
