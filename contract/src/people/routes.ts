import {object} from 'yup';
import {
  ROLES,
  STAFF,
  anInstant,
  choiceField,
  flagParam,
  idParams,
  listOf,
  pageOf,
  pageQuery,
  route,
} from '../core';
import {batchAnswer, batchOf} from '../imports';
import {newPersonBody, personChangeBody, personRules, personSchema} from './schemas';

export const peopleRoutes = {
  listPeople: route({
    method: 'GET',
    path: '/people',
    summary: "The fleet's people",
    access: STAFF,
    query: pageQuery.shape({role: choiceField('The role', ROLES), active: flagParam('Active')}),
    response: pageOf(personSchema),
    topics: ['people'],
  }),
  listDriverNames: route({
    method: 'GET',
    path: '/drivers',
    summary: 'Every driver of the fleet by name, to choose from',
    access: STAFF,
    response: object({drivers: listOf(personSchema.pick(['id', 'name', 'active', 'externalId']))}),
    topics: ['people'],
  }),
  addPerson: route({
    method: 'POST',
    path: '/people',
    summary: 'Adds a person to the roster',
    access: STAFF,
    body: newPersonBody,
    status: 201,
    response: personSchema,
    topics: ['people'],
  }),
  getPerson: route({
    method: 'GET',
    path: '/people/:id',
    summary: 'One person, and whether their sign-in is locked',
    access: STAFF,
    params: idParams,
    response: personSchema.shape({signInLockedUntil: anInstant.nullable()}),
    topics: ['people'],
  }),
  updatePerson: route({
    method: 'PATCH',
    path: '/people/:id',
    summary: 'Changes, deactivates or reactivates a person',
    access: STAFF,
    params: idParams,
    body: personChangeBody,
    response: personSchema,
    topics: ['people'],
  }),
  clearSignInLock: route({
    method: 'DELETE',
    path: '/people/:id/sign-in-lock',
    summary: 'Lets a locked-out person ask for a new code',
    access: STAFF,
    params: idParams,
    topics: ['people'],
  }),
  linkPeople: route({
    method: 'PUT',
    path: '/link/people',
    summary: 'Adds, updates or deactivates drivers. A new driver needs a name and a phone',
    access: {scope: 'roster'},
    body: batchOf(
      personChangeBody.omit(['role']).shape({externalId: personRules.externalId.required()}),
    ),
    response: batchAnswer,
    topics: ['people'],
  }),
};
