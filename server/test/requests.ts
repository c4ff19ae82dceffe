import {routes} from '@vanside/contract';
import type {Client} from './client';

export const REASON = 'A private family matter.';

export const sendRequest = (driver: Client, request: object) =>
  driver.attempt(routes.createRequest, {body: {reason: REASON, ...request}});

export const decideRequest = (hr: Client, id: string, status: string, comment?: string) =>
  hr.attempt(routes.decideRequest, {params: {id}, body: {status, comment}});

export const createCallOut = (driver: Client, startDate: string) =>
  driver.call(routes.createRequest, {body: {type: 'CallOut', startDate, reason: REASON}});

export async function approveTimeOff(
  hr: Client,
  driver: Client,
  startDate: string,
  endDate: string,
) {
  const {body} = await sendRequest(driver, {type: 'TimeOff', startDate, endDate});
  await decideRequest(hr, body.id, 'Approved');
}
