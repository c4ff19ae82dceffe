import {object, type InferType} from 'yup';
import {aDate, aFlag, aNumber, aString, anId, dateField, daysBetween, listOf} from '../core';

export const MAX_PAY_PERIOD_DAYS = 366;

export const PAYROLL_FILE_FORMATS = ['csv', 'adp'] as const;
export type PayrollFileFormat = (typeof PAYROLL_FILE_FORMATS)[number];

export const PAYROLL_FORMATS = ['json', ...PAYROLL_FILE_FORMATS] as const;

/** Both bounds are inclusive. */
export const payPeriodQuery = object({
  from: dateField('The first day').required('Give the first day of the period, in "from".'),
  to: dateField('The last day').required('Give the last day of the period, in "to".'),
}).test('length', ({from, to}, {createError}) => {
  const dayCount = daysBetween(from, to) + 1;
  // A missing or malformed bound is reported by its own field.
  if (!from || !to || Number.isNaN(dayCount)) return true;
  if (dayCount >= 1 && dayCount <= MAX_PAY_PERIOD_DAYS) return true;
  const message = `A pay period runs from 1 to ${MAX_PAY_PERIOD_DAYS} days, first day to last.`;
  return createError({path: 'to', message});
});
export type PayPeriod = InferType<typeof payPeriodQuery>;

/** A date appears in only one of `routedDates`, `timeOffDates` and `callOutDates`. */
export const payrollEntrySchema = object({
  driverId: anId,
  name: aString,
  externalId: aString.nullable(),
  payrollId: aString.nullable(),
  accountDeleted: aFlag,
  daysRouted: aNumber,
  daysOff: aNumber,
  callOuts: aNumber,
  /** `daysOff` multiplied by the fleet's `payrollLeaveHours`. */
  leaveHours: aNumber,
  routedDates: listOf(aDate),
  timeOffDates: listOf(aDate),
  callOutDates: listOf(aDate),
  /** The subset of `timeOffDates` on which the driver also has an assignment. */
  conflictDates: listOf(aDate),
});
export type PayrollEntry = InferType<typeof payrollEntrySchema>;

export const payrollReportSchema = object({
  from: aDate,
  to: aDate,
  items: listOf(payrollEntrySchema),
});
