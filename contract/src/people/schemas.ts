import {object, type InferType} from 'yup';
import {
  ROLES,
  aFlag,
  aString,
  anId,
  anInstant,
  choiceField,
  makeClearable,
  flagField,
  limits,
  oneOf,
  phoneField,
  textField,
} from '../core';

const OUTSIDE_ID_CHARS = 100;

export const personSchema = object({
  id: anId,
  fleetId: anId,
  /** Null until the first sign-in. */
  authSub: aString.nullable(),
  name: aString,
  /** Null for an inactive person whose number has since been released. */
  phone: aString.nullable(),
  role: oneOf(ROLES),
  active: aFlag,
  externalId: aString.nullable(),
  payrollId: aString.nullable(),
  notifyRoute: aFlag,
  notifySafety: aFlag,
  notifyHR: aFlag,
  deletedAt: anInstant.nullable(),
});
export type Person = InferType<typeof personSchema>;

/** The validation rule of each editable field, shared by forms, files and link batches. */
export const personRules = {
  name: textField('The name', limits.nameChars).min(1, 'Enter a name.'),
  phone: phoneField(),
  role: choiceField('The role', ROLES).nonNullable('Choose a role.'),
  externalId: makeClearable(textField('The outside ID', OUTSIDE_ID_CHARS)),
  payrollId: makeClearable(textField('The payroll ID', OUTSIDE_ID_CHARS)),
  active: flagField('Active').nonNullable('Active must be true or false.'),
};

export const newPersonBody = object({
  name: personRules.name.required('Enter a name.'),
  phone: personRules.phone.required('Enter a phone number.'),
  role: personRules.role.required('Choose a role.'),
  externalId: personRules.externalId,
  payrollId: personRules.payrollId,
});
export type NewPerson = InferType<typeof newPersonBody>;

export const personChangeBody = object(personRules);
export type PersonChange = InferType<typeof personChangeBody>;
