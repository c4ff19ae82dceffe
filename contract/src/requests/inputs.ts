import {object, type InferType} from 'yup';
import {choiceField, clientIdField, dateField, limits, textField} from '../core';
import {callOutDates, daysOffCount} from './days';
import {REQUEST_DECISIONS, REQUEST_TYPES} from './schemas';

const REASON_MIN_CHARS = 10;
const TIME_OFF_MAX_DAYS = 366;

const REASON_TOO_SHORT = `Give a reason of at least ${REASON_MIN_CHARS} characters.`;

export const newRequestBody = object({
  clientId: clientIdField.notRequired(),
  type: choiceField('The type', REQUEST_TYPES).required('Choose a type.'),
  startDate: dateField('The start date').nullable(),
  endDate: dateField('The end date').nullable(),
  reason: textField('The reason', limits.noteChars)
    .min(REASON_MIN_CHARS, REASON_TOO_SHORT)
    .required(REASON_TOO_SHORT),
});
export type NewRequest = InferType<typeof newRequestBody>;

type DateRule = (request: NewRequest, today: string) => {path: string; message: string} | null;

const atStart = (message: string) => ({path: 'startDate', message});
const atEnd = (message: string) => ({path: 'endDate', message});

const timeOffProblem: DateRule = ({startDate, endDate}, today) => {
  if (!startDate) return atStart('Choose a start date.');
  if (startDate < today) return atStart("Time off can't start in the past.");
  if (!endDate) return atEnd('Choose an end date.');
  if (endDate < startDate) return atEnd("The end date can't be before the start date.");
  if (daysOffCount(startDate, endDate) > TIME_OFF_MAX_DAYS) {
    return atEnd(`One request can cover at most ${TIME_OFF_MAX_DAYS} days.`);
  }
  return null;
};

const callOutProblem: DateRule = ({startDate, endDate}, today) => {
  if (!startDate || !callOutDates(today).includes(startDate)) {
    return atStart('A call-out is for today or tomorrow.');
  }
  if (endDate && endDate !== startDate) return atEnd('A call-out covers one day.');
  return null;
};

/** Adds the rules for dates, which depend on the fleet's date. */
export const newRequestOn = (today: string) =>
  newRequestBody.test('dates', (request, {createError}) => {
    if (request.type === 'Concern') return true;
    const problem = (request.type === 'TimeOff' ? timeOffProblem : callOutProblem)(request, today);
    return !problem || createError(problem);
  });

export const requestDecisionBody = object({
  status: choiceField('The decision', REQUEST_DECISIONS).required('Approve or deny the request.'),
  comment: textField('The comment', limits.noteChars)
    .nullable()
    .when('status', {
      is: 'Denied',
      then: comment => comment.required('Tell the driver why it was denied.'),
    }),
});
export type RequestDecision = InferType<typeof requestDecisionBody>;
