import {routes} from '@vanside/contract';
import {handle} from '../../platform/http';
import {readFleet} from './queries';
import {saveFleetSettings} from './settings';

export const handlers = [
  handle(routes.getFleet, ({caller}, {db}) => readFleet(db, caller.fleetId)),

  handle(routes.updateFleet, ({caller, body, now}, {db}) =>
    db.transaction(tx => saveFleetSettings(tx, caller, body, now)),
  ),
];
