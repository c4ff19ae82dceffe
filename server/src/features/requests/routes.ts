import {routes} from '@vanside/contract';
import {found} from '../../platform/errors';
import {handle} from '../../platform/http';
import {createRequest} from './create';
import {countApprovals, findRequest, listApprovals, listRequests} from './queries';
import {cancelRequest, decideRequest} from './transitions';

export const handlers = [
  handle(routes.listRequests, ({caller, query}, {db}) => listRequests(db, caller, query)),

  handle(routes.listApprovals, ({caller, query}, {db}) => listApprovals(db, caller, query)),

  handle(routes.countApprovals, ({caller}, {db}) => countApprovals(db, caller)),

  handle(routes.getRequest, async ({caller, params}, {db}) =>
    found(await findRequest(db, caller, params.id), 'request'),
  ),

  handle(routes.createRequest, async ({caller, body, now, response}, {db}) => {
    const {request, isReplay} = await db.transaction(tx => createRequest(tx, caller, body, now));
    if (isReplay) response.status(200);
    return request;
  }),

  handle(routes.decideRequest, ({caller, params, body, now}, {db}) =>
    db.transaction(tx => decideRequest(tx, caller, params.id, body, now)),
  ),

  handle(routes.cancelRequest, ({caller, params, now}, {db}) =>
    db.transaction(tx => cancelRequest(tx, caller, params.id, now)),
  ),
];
