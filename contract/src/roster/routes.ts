import {object} from 'yup';
import {STAFF, aDate, dateField, listOf, route} from '../core';
import {rosterEntrySchema} from './schemas';

export const rosterRoutes = {
  getRoster: route({
    method: 'GET',
    path: '/roster',
    summary: "Everyone's route, inspection and absence on one day, today unless told",
    access: STAFF,
    query: object({date: dateField('The date')}),
    response: object({date: aDate, people: listOf(rosterEntrySchema)}),
    topics: ['people', 'assignments', 'inspections', 'requests'],
  }),
};
