import {object, type InferType} from 'yup';
import {
  STAFF,
  aFlag,
  aNumber,
  aString,
  anId,
  makeClearable,
  flagField,
  numberField,
  oneOf,
  phoneField,
  route,
  textField,
  wholeField,
} from '../core';
import {HR_STANDINGS} from '../people';

const fleetSchema = object({
  id: anId,
  name: aString,
  timezone: aString,
  cameraIntegration: aFlag,
  hrStanding: oneOf(HR_STANDINGS),
  dispatchPhone: aString.nullable(),
  textUnseenRoutes: aFlag,
  /** How long before a van's departure its shift starts. Null until staff have said. */
  leadMinutes: aNumber.nullable(),
  payrollUrl: aString.nullable(),
  payrollCompanyCode: aString.nullable(),
  payrollLeaveCode: aString.nullable(),
  payrollLeaveHours: aNumber,
});
export type Fleet = InferType<typeof fleetSchema>;

/** What staff may change. The rest is the operator's. */
export const FLEET_SETTINGS = [
  'dispatchPhone',
  'textUnseenRoutes',
  'leadMinutes',
  'payrollUrl',
  'payrollCompanyCode',
  'payrollLeaveCode',
  'payrollLeaveHours',
] as const;

// Not yup's `url()`: its pattern backtracks exponentially on a long invalid hostname.
const HTTPS_URL = /^https:\/\/[\w-]+(\.[\w-]+)+([:/?#]\S*)?$/i;
const INVALID_URL = 'Enter a full web address, starting with https://.';

export const fleetSettingsBody = object({
  dispatchPhone: makeClearable(phoneField()),
  textUnseenRoutes: flagField('Texting unseen routes').nonNullable(
    'Texting unseen routes must be true or false.',
  ),
  leadMinutes: wholeField('The lead time', 0, 240).nullable(),
  payrollUrl: makeClearable(textField('The payroll site', 500).matches(HTTPS_URL, INVALID_URL)),
  payrollCompanyCode: makeClearable(
    textField('The company code', 3).matches(
      /^\w{2,3}$/,
      'The company code is 2 or 3 letters or digits.',
    ),
  ),
  payrollLeaveCode: makeClearable(
    textField('The leave code', 10).matches(/^\w+$/, 'The leave code has only letters and digits.'),
  ),
  payrollLeaveHours: numberField('The hours in a leave day', 1, 24).nonNullable(
    'Enter the hours in a leave day.',
  ),
});
export type FleetSettings = InferType<typeof fleetSettingsBody>;

export const fleetRoutes = {
  getFleet: route({
    method: 'GET',
    path: '/fleet',
    summary: 'The fleet and its settings',
    access: STAFF,
    response: fleetSchema,
    topics: ['fleet', 'people'],
  }),
  updateFleet: route({
    method: 'PATCH',
    path: '/fleet',
    summary: "Changes the fleet's settings",
    access: STAFF,
    body: fleetSettingsBody,
    response: fleetSchema,
    topics: ['fleet', 'change-log'],
  }),
};
