import {routes} from '@vanside/contract';
import {handle} from '../../platform/http';
import {getAnnouncement, listAnnouncements, listRecipients} from './announcement-queries';
import {listAudiences, sendAnnouncement} from './announcements';
import {countInbox, getThread, listMessages, listThreads} from './queries';
import {markThreadRead, waiveReply} from './reading';

export const handlers = [
  handle(routes.listThreads, ({caller, query, now}, {db}) => listThreads(db, caller, query, now)),

  handle(routes.getThread, ({caller, params, now}, {db}) => getThread(db, caller, params.id, now)),

  handle(routes.listMessages, ({caller, params, query}, {db}) =>
    listMessages(db, caller, params.id, query),
  ),

  handle(routes.markThreadRead, ({caller, params, body, now}, {db}) =>
    markThreadRead(db, caller, {threadId: params.id, seq: body.seq}, now),
  ),

  handle(routes.waiveReply, ({caller, params, body}, {db}) =>
    waiveReply(db, caller, params.id, body.seq),
  ),

  handle(routes.getInboxCounts, ({caller}, {db}) => countInbox(db, caller)),

  handle(routes.listAudiences, async ({caller, now}, {db}) => ({
    items: await listAudiences(db, caller, now),
  })),

  handle(routes.createAnnouncement, async ({caller, body, now, response}, {db}) => {
    const {id, isReplay} = await sendAnnouncement(db, caller, body, now);
    if (isReplay) response.status(200);
    return getAnnouncement(db, caller, id);
  }),

  handle(routes.listAnnouncements, ({caller, query}, {db}) => listAnnouncements(db, caller, query)),

  handle(routes.getAnnouncement, ({caller, params}, {db}) =>
    getAnnouncement(db, caller, params.id),
  ),

  handle(routes.listRecipients, ({caller, params, query}, {db}) =>
    listRecipients(db, caller, params.id, query),
  ),
];
