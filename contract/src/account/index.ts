import {object, type InferType} from 'yup';
import {
  ROLES,
  aFlag,
  aNumber,
  aString,
  anId,
  anInstant,
  choiceField,
  flagField,
  listOf,
  oneOf,
  route,
  textField,
} from '../core';

export const DELETE_CONFIRMATION = 'DELETE';

const meSchema = object({
  id: anId,
  fleetId: anId,
  name: aString,
  phone: aString,
  role: oneOf(ROLES),
  authSub: aString,
  active: aFlag,
  deletedAt: anInstant.nullable(),
  /** Returned only here, to its owner. */
  pushToken: aString.nullable(),
  notifyRoute: aFlag,
  notifySafety: aFlag,
  notifyHR: aFlag,
  fleet: object({
    id: anId,
    name: aString,
    timezone: aString,
    cameraIntegration: aFlag,
    dispatchPhone: aString.nullable(),
    payrollUrl: aString.nullable(),
  }),
  /** Lets the app tell the fleet's time offline, whatever the phone's clock and zone say. */
  clock: object({now: anInstant, offsets: listOf(object({from: anInstant, minutes: aNumber}))}),
});
export type Me = InferType<typeof meSchema>;

const preferencesBody = object({
  notifyRoute: flagField('Route notifications'),
  notifySafety: flagField('Safety notifications'),
  notifyHR: flagField('HR notifications'),
  pushToken: textField('The push token', 1_000).min(1, "The push token can't be empty.").nullable(),
});
export type PreferencesChange = InferType<typeof preferencesBody>;

export const accountRoutes = {
  getMe: route({
    method: 'GET',
    path: '/me',
    summary: "The signed-in person, their fleet and the fleet's clock",
    access: ROLES,
    response: meSchema,
    topics: ['people', 'fleet'],
  }),
  updateMe: route({
    method: 'PATCH',
    path: '/me',
    summary: 'Changes notification toggles or the push token',
    access: ROLES,
    body: preferencesBody,
    response: meSchema,
    topics: ['people'],
  }),
  deleteMe: route({
    method: 'DELETE',
    path: '/me',
    summary: 'Deletes the account',
    access: ROLES,
    body: object({
      confirm: choiceField('The confirmation', [DELETE_CONFIRMATION]).required(
        `Type ${DELETE_CONFIRMATION} to confirm.`,
      ),
    }),
  }),
};
