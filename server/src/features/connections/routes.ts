import {routes} from '@vanside/contract';
import {dateIn} from '../../platform/fleet-time';
import {handle} from '../../platform/http';
import {getConnections} from './queries';

export const handlers = [
  handle(routes.getConnections, ({caller, now}, {db}) =>
    getConnections(db, caller.fleetId, dateIn(caller.timezone, now)),
  ),
];
