import {routes} from '@vanside/contract';
import {sql} from '../../platform/db';
import {found} from '../../platform/errors';
import {handle} from '../../platform/http';
import {resolveDefect} from './defects';
import {countFailed, findInspection, listFailed, listInspections} from './queries';
import {submitInspection} from './submit';
import {listVans} from './vans';

export const handlers = [
  handle(routes.submitInspection, async ({caller, body, now, response}, {db}) => {
    const {inspection, isReplay} = await submitInspection(db, caller, body, now);
    if (isReplay) response.status(200);
    return inspection;
  }),

  handle(routes.listInspections, ({caller, query}, {db}) => listInspections(db, caller, query)),

  handle(routes.getInspection, async ({caller, params}, {db}) =>
    found(await findInspection(db, caller, sql`id = ${params.id}`), 'inspection'),
  ),

  handle(routes.listFailedInspections, ({caller, query}, {db}) => listFailed(db, caller, query)),

  handle(routes.countFailedInspections, ({caller}, {db}) => countFailed(db, caller)),

  handle(routes.resolveDefect, ({caller, params, body, now}, {db}) =>
    db.transaction(tx => resolveDefect(tx, caller, params.id, body, now)),
  ),

  handle(routes.listVans, async ({caller}, {db}) => ({items: await listVans(db, caller)})),
];
