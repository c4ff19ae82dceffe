import {routes} from '@vanside/contract';
import {getFleetDate} from './fleet-date';
import type {Fleet} from './server';

export const ROUTE = {
  routeCode: 'CX142',
  station: 'DWA7 Kent',
  shiftStart: '09:50',
  vanId: 'V-218',
};

/** Assigns `ROUTE` to the fleet's `driver` for today. */
export function assignRoute({dispatcher, driver}: Fleet) {
  const params = {id: driver.id, date: getFleetDate(0)};
  return dispatcher.call(routes.assignRoute, {params, body: ROUTE});
}
