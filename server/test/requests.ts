import {routes} from '@vanside/contract';
import type {Client} from './client';

export const REASON = 'A private family matter.';

export const sendRequest = (driver: Client, request: object) =>
  driver.attempt(routes.createRequest, {body: {reason: REASON, ...request}});

export const decide = (hr: Client, id: string, status: string, comment?: string) =>
  hr.attempt(routes.decideRequest, {params: {id}, body: {status, comment}});
