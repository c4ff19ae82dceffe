import {object} from 'yup';
import {
  DRIVERS,
  STAFF,
  aString,
  aTime,
  dateField,
  idField,
  idParams,
  listOf,
  pageOf,
  pageQuery,
  route,
  wholeField,
} from '../core';
import {batchAnswer, batchOf, driverExternalIdField} from '../imports';
import {
  assignmentBody,
  assignmentSchema,
  assignmentWarningQuery,
  assignmentWarningSchema,
} from './schemas';

const driverDayParams = idParams.shape({date: dateField('The date').required()});

export const assignmentRoutes = {
  getMyAssignment: route({
    method: 'GET',
    path: '/me/assignment',
    summary: "Today's route, or null",
    access: DRIVERS,
    response: object({assignment: assignmentSchema.nullable()}),
    topics: ['assignments'],
  }),
  markAssignmentSeen: route({
    method: 'POST',
    path: '/assignments/:id/seen',
    summary: 'Records that the driver has seen this version of a route',
    access: DRIVERS,
    params: idParams,
    body: object({
      version: wholeField('The version', 1, 1_000_000).required('The version is missing.'),
    }),
  }),
  listUpcomingAssignments: route({
    method: 'GET',
    path: '/people/:id/assignments',
    summary: "A driver's routes from today on, soonest first",
    access: STAFF,
    params: idParams,
    query: pageQuery,
    response: pageOf(assignmentSchema),
    topics: ['assignments'],
  }),
  assignRoute: route({
    method: 'PUT',
    path: '/people/:id/assignments/:date',
    summary: "Sets a driver's route for a day",
    access: STAFF,
    params: driverDayParams,
    body: assignmentBody,
    response: assignmentSchema,
    topics: ['assignments'],
  }),
  removeAssignment: route({
    method: 'DELETE',
    path: '/people/:id/assignments/:date',
    summary: "Takes a driver's route for a day away, and answers with it",
    access: STAFF,
    params: driverDayParams,
    response: assignmentSchema,
    topics: ['assignments'],
  }),
  handOverAssignment: route({
    method: 'POST',
    path: '/people/:id/assignments/:date/hand-over',
    summary: 'Moves a route to a driver who has none that day',
    access: STAFF,
    params: driverDayParams,
    body: object({driverId: idField('The driver').required('Choose a driver.')}),
    response: assignmentSchema,
    topics: ['assignments'],
  }),
  getAssignmentWarnings: route({
    method: 'GET',
    path: '/people/:id/assignments/:date/warnings',
    summary: 'What staff should know before giving this driver this van on this day',
    access: STAFF,
    params: driverDayParams,
    query: assignmentWarningQuery,
    response: object({warnings: listOf(assignmentWarningSchema)}),
    topics: ['assignments', 'inspections', 'requests'],
  }),
  getAssignmentSuggestions: route({
    method: 'GET',
    path: '/people/:id/assignments/:date/suggestions',
    summary: "Recent stations, start times and free vans, the driver's own first",
    access: STAFF,
    params: driverDayParams,
    response: object({
      stations: listOf(aString),
      shiftStarts: listOf(aTime),
      vanIds: listOf(aString),
    }),
    topics: ['assignments', 'inspections'],
  }),
  linkAssignments: route({
    method: 'PUT',
    path: '/link/assignments',
    summary: "Sets drivers' routes. An omitted field keeps its stored value, and null clears it",
    access: {scope: 'routing'},
    body: batchOf(
      object({
        driverExternalId: driverExternalIdField,
        date: dateField('The date').required(),
      }).concat(assignmentBody),
    ),
    response: batchAnswer,
    topics: ['assignments'],
  }),
};
