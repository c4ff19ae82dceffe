import {object, type InferType} from 'yup';
import {choiceField, clientIdField, dateField, idField, limits, textField} from '../core';
import {DOCUMENT_KINDS} from './schemas';

export const GOALS_MAX_CHARS = 4_000;

export const newDocumentBody = object({
  clientId: clientIdField.notRequired(),
  driverId: idField('The driver').required('Choose a driver.'),
  kind: choiceField('The type', DOCUMENT_KINDS).required('Choose a type.'),
  body: textField('The text', limits.documentChars).required('Write the text of the document.'),
  goals: textField('The goals', GOALS_MAX_CHARS)
    .nullable()
    .when('kind', {is: 'CorrectiveAction', then: goals => goals.required('A plan needs goals.')}),
  dueDate: dateField('The due date')
    .nullable()
    .when('kind', {
      is: 'CorrectiveAction',
      then: date => date.required('A plan needs a due date.'),
    }),
});
export type NewDocument = InferType<typeof newDocumentBody>;

/** Adds the rule that depends on the fleet's date. */
export const newDocumentOn = (today: string) =>
  newDocumentBody.test(
    'due',
    ({dueDate}, {createError}) =>
      !dueDate ||
      dueDate >= today ||
      createError({path: 'dueDate', message: "The due date can't be in the past."}),
  );

export const signingBody = object({
  signatureKey: idField('The signature').required('Draw your signature first.'),
  comment: textField('The comment', limits.noteChars).nullable(),
});
export type Signing = InferType<typeof signingBody>;

/** For declining and for withdrawing. */
export const documentReasonBody = object({
  reason: textField('The reason', limits.noteChars).required('Give a reason.'),
});
