import {routes} from '@vanside/contract';
import type {Client} from './client';
import {decide, sendRequest} from './requests';

/** Set the test clock to this, so that every date of PAY_PERIOD is open to requests and routes. */
export const PAYROLL_TEST_TIME = '2031-05-10T18:00:00Z';
export const PAY_PERIOD = {from: '2031-05-11', to: '2031-05-17'};

export function assignRoute(staff: Client, driver: {id: string}, date: string) {
  return staff.call(routes.assignRoute, {
    params: {id: driver.id, date},
    body: {routeCode: 'CX16', station: 'DWA7', shiftStart: '09:50'},
  });
}

export async function approveTimeOff(
  hr: Client,
  driver: Client,
  startDate: string,
  endDate: string,
) {
  const {body} = await sendRequest(driver, {type: 'TimeOff', startDate, endDate});
  await decide(hr, body.id, 'Approved');
}
