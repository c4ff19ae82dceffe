import {object} from 'yup';
import {
  DRIVERS,
  HR_ONLY,
  aNumber,
  choiceField,
  driverPageQuery,
  idParams,
  pageOf,
  pageQuery,
  route,
} from '../core';
import {newRequestBody, requestDecisionBody} from './inputs';
import {REQUEST_TYPES, requestInContextSchema, requestSchema} from './schemas';

// A concern may be about the dispatcher, who learns from Roster who is off, and nothing more.
const DRIVERS_AND_HR = [...DRIVERS, ...HR_ONLY] as const;

export const requestRoutes = {
  listRequests: route({
    method: 'GET',
    path: '/requests',
    summary: 'Time off, call-outs and concerns',
    access: DRIVERS_AND_HR,
    query: driverPageQuery,
    response: pageOf(requestSchema),
    topics: ['requests', 'people'],
  }),
  listApprovals: route({
    method: 'GET',
    path: '/requests/approvals',
    summary: 'Requests in the order HR works through them: waiting first, with call-outs on top',
    access: HR_ONLY,
    query: pageQuery.shape({type: choiceField('The type', REQUEST_TYPES)}),
    response: pageOf(requestInContextSchema),
    topics: ['requests', 'people'],
  }),
  countApprovals: route({
    method: 'GET',
    path: '/requests/counts',
    summary: 'How many requests wait for a decision',
    access: HR_ONLY,
    response: object({total: aNumber, timeOff: aNumber, callOuts: aNumber, concerns: aNumber}),
    topics: ['requests', 'people'],
  }),
  createRequest: route({
    method: 'POST',
    path: '/requests',
    summary: "Sends a request to HR. A call-out's date is its startDate",
    access: DRIVERS,
    body: newRequestBody,
    status: 201,
    response: requestSchema,
    topics: ['requests'],
  }),
  getRequest: route({
    method: 'GET',
    path: '/requests/:id',
    summary: 'One request and, for HR, who else is off on its days',
    access: DRIVERS_AND_HR,
    params: idParams,
    response: requestInContextSchema,
    topics: ['requests', 'people'],
  }),
  decideRequest: route({
    method: 'POST',
    path: '/requests/:id/decision',
    summary: 'Approves or denies a request, once',
    access: HR_ONLY,
    params: idParams,
    body: requestDecisionBody,
    response: requestSchema,
    topics: ['requests'],
  }),
  cancelRequest: route({
    method: 'POST',
    path: '/requests/:id/cancel',
    summary: 'Cancels a request that HR has not decided',
    access: DRIVERS,
    params: idParams,
    response: requestSchema,
    topics: ['requests'],
  }),
};
