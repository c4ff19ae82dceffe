import {object, type InferType} from 'yup';
import {
  choiceField,
  clientIdField,
  driverPageQuery,
  flagField,
  flagParam,
  idField,
  instantField,
  limits,
  numberField,
  textField,
} from '../core';
import {sundayField} from '../scores/schemas';
import {SAFETY_EVENT_STATES} from './schemas';
import {SEVERITIES} from './severity';

/** Shared by the form, the file importer and the link batch. */
export const safetyEventFields = {
  externalId: textField('The event ID', 200),
  type: textField('The type', 80),
  description: textField('The description', limits.noteChars),
  occurredAt: instantField('The time'),
  severity: choiceField('The severity', SEVERITIES),
  affectsScore: flagField('Whether it counts toward the score'),
  clipUrl: textField('The clip address', 4_000),
  clipOffsetSeconds: numberField("The event's second in the clip", 0, 3_600),
};

export const safetyEventQuery = driverPageQuery.shape({
  severity: safetyEventFields.severity,
  state: choiceField('The state', SAFETY_EVENT_STATES),
  weekStart: sundayField,
  disputesFirst: flagParam('Disputes first'),
});
export type SafetyEventQuery = InferType<typeof safetyEventQuery>;

export const newSafetyEventBody = object({
  clientId: clientIdField,
  driverId: idField('The driver').required('Choose a driver.'),
  type: safetyEventFields.type.required('Choose what happened.'),
  occurredAt: safetyEventFields.occurredAt.required('Say when it happened.'),
  severity: safetyEventFields.severity.required('Choose a severity.'),
  description: safetyEventFields.description,
  affectsScore: safetyEventFields.affectsScore,
});
export type NewSafetyEvent = InferType<typeof newSafetyEventBody>;

export const safetyDisputeBody = object({
  reason: textField('The reason', limits.noteChars).required('Say what happened.'),
});

export const safetyDecisionBody = object({
  outcome: choiceField('The outcome', ['Upheld', 'Dismissed']).required('Uphold or dismiss it.'),
  comment: textField('The comment', limits.noteChars).required('Tell the driver why.'),
});
export type SafetyDecision = InferType<typeof safetyDecisionBody>;
