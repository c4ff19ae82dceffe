import {routes, type AssignmentBody} from '@vanside/contract';
import type {Client} from './client';

export function assignRoute(
  staff: Client,
  driver: {id: string},
  date: string,
  overrides: Partial<AssignmentBody> = {},
) {
  return staff.call(routes.assignRoute, {
    params: {id: driver.id, date},
    body: {routeCode: 'CX16', station: 'DWA7', shiftStart: '09:50', ...overrides},
  });
}
