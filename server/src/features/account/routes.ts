import {routes} from '@vanside/contract';
import {handle} from '../../platform/http';
import {announceChange, only} from '../../platform/live';
import {deleteAccount} from './deletion';
import {readMe, savePushToken, saveToggles} from './queries';

export const handlers = [
  handle(routes.getMe, ({caller, now}, {db}) => readMe(db, caller, now)),

  handle(routes.updateMe, ({caller, body: {pushToken, ...toggles}, now}, {db, push}) =>
    db.transaction(async tx => {
      // Without a push sender no token is stored, so `notify` enqueues no push job.
      if (pushToken !== undefined) await savePushToken(tx, caller, push ? pushToken : null);
      if (Object.keys(toggles).length > 0) {
        await saveToggles(tx, caller, toggles);
        announceChange(tx, only(caller.personId), 'people');
      }
      return readMe(tx, caller, now);
    }),
  ),

  handle(routes.deleteMe, ({caller, now}, {db, settings: {secret}}) =>
    db.transaction(tx => deleteAccount(tx, caller, caller.personId, {secret, now})),
  ),
];
