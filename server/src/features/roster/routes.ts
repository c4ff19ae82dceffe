import {routes} from '@vanside/contract';
import {dateIn} from '../../platform/fleet-time';
import {handle} from '../../platform/http';
import {readRoster} from './queries';

export const handlers = [
  handle(routes.getRoster, async ({caller, query, now}, {db}) => {
    const date = query.date ?? dateIn(caller.timezone, now);
    return {date, people: await readRoster(db, caller, date)};
  }),
];
