import {object} from 'yup';
import {
  ROLES,
  STAFF,
  aString,
  dateField,
  driverPageQuery,
  idParams,
  pageOf,
  pageQuery,
  route,
} from '../core';
import {batchAnswer, batchOf, driverExternalIdField} from '../imports';
import {metricRules, scoreEntry, scoreWeek, sundayField, typedScore, weeklyScore} from './schemas';

const driverWeekParams = idParams.shape({weekStart: sundayField.required()});

export const scoreRoutes = {
  listScores: route({
    method: 'GET',
    path: '/scores',
    summary: "Published weekly scores: a driver's own, or for staff their fleet's",
    access: ROLES,
    query: driverPageQuery,
    response: pageOf(weeklyScore),
    topics: ['scores'],
  }),
  getScoreWeek: route({
    method: 'GET',
    path: '/scores/week',
    summary: "Every driver's standing in one week, by default the latest that has scores",
    access: STAFF,
    query: object({weekStart: sundayField}),
    response: scoreWeek,
    topics: ['scores', 'people'],
  }),
  confirmNoEvents: route({
    method: 'POST',
    path: '/scores/no-events',
    summary: 'Says that a week had no safety events, which completes the scores that waited',
    access: STAFF,
    body: object({weekStart: sundayField.required('Choose a week.')}),
    topics: ['scores'],
  }),
  listDriverScores: route({
    method: 'GET',
    path: '/people/:id/scores',
    summary: "One driver's weeks, including those not yet complete",
    access: STAFF,
    params: idParams,
    query: pageQuery,
    response: pageOf(scoreEntry).shape({driverName: aString}),
    topics: ['scores', 'people'],
  }),
  saveScore: route({
    method: 'PUT',
    path: '/people/:id/scores/:weekStart',
    summary: "Types in or corrects a driver's week",
    access: STAFF,
    params: driverWeekParams,
    body: typedScore,
    response: scoreEntry,
    topics: ['scores'],
  }),
  removeScore: route({
    method: 'DELETE',
    path: '/people/:id/scores/:weekStart',
    summary: 'Takes back a score that was given to the wrong driver or week',
    access: STAFF,
    params: driverWeekParams,
    topics: ['scores'],
  }),
  linkScores: route({
    method: 'PUT',
    path: '/link/scores',
    summary: 'Adds or updates weekly scores',
    access: {scope: 'scores'},
    body: batchOf(
      object({
        driverExternalId: driverExternalIdField,
        weekStart: dateField('The week').required(),
        ...metricRules,
      }),
    ),
    response: batchAnswer,
    topics: ['scores'],
  }),
};
