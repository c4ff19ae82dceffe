import {object, type InferType} from 'yup';
import {
  ROLES,
  STAFF,
  aString,
  anId,
  anInstant,
  idField,
  listOf,
  oneOf,
  pageOf,
  pageQuery,
  route,
} from '../core';
import {FLEET_SETTINGS} from '../fleet';

const CHANGE_ACTIONS = [
  'person.added',
  'person.changed',
  'person.deactivated',
  'person.reactivated',
  'person.unlocked',
  'person.released',
  'person.deleted',
  'key.created',
  'key.revoked',
  'fleet.changed',
] as const;
export type ChangeAction = (typeof CHANGE_ACTIONS)[number];

const CHANGED_FIELDS = [
  'name',
  'phone',
  'role',
  'externalId',
  'payrollId',
  ...FLEET_SETTINGS,
  'cameraIntegration',
  'bagTypes',
  'webhooks',
] as const;
export type ChangedField = (typeof CHANGED_FIELDS)[number];

const changeSchema = object({
  id: anId,
  action: oneOf(CHANGE_ACTIONS),
  actorKind: oneOf(['person', 'key', 'operator']),
  actorName: aString.nullable(),
  personId: anId.nullable(),
  /** The person or the key that was changed. */
  subjectName: aString.nullable(),
  fields: listOf(oneOf(CHANGED_FIELDS)),
  /** The role that the change gave. */
  role: oneOf(ROLES).nullable(),
  createdAt: anInstant,
});
export type LoggedChange = InferType<typeof changeSchema>;

export const changeLogRoutes = {
  listChanges: route({
    method: 'GET',
    path: '/change-log',
    summary: 'Who changed people, keys and fleet settings, and when',
    access: STAFF,
    query: pageQuery.shape({personId: idField('The person')}),
    response: pageOf(changeSchema),
    topics: ['change-log', 'people'],
  }),
};
