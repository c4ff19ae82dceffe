import {routes} from '@vanside/contract';
import {dateIn} from '../../platform/fleet-time';
import {handle} from '../../platform/http';
import {readToday} from './queries';

export const handlers = [
  handle(routes.getToday, ({caller, now}, {db}) =>
    readToday(db, caller, dateIn(caller.timezone, now)),
  ),
];
