import {routes} from '@vanside/contract';
import {handle} from '../../platform/http';
import {createLinkKey, revokeLinkKey} from './lifecycle';
import {listLinkKeys} from './queries';

export const handlers = [
  handle(routes.createLinkKey, ({caller, body, now}, {db}) =>
    db.transaction(tx => createLinkKey(tx, caller, body, now)),
  ),

  handle(routes.listLinkKeys, async ({caller}, {db}) => ({
    items: await listLinkKeys(db, caller.fleetId),
  })),

  handle(routes.revokeLinkKey, ({caller, params, now}, {db}) =>
    db.transaction(tx => revokeLinkKey(tx, caller, params.id, now)),
  ),
];
