import type {Fleet} from '../fleet';
import type {PayPeriod, PayrollEntry} from './schemas';

export interface AdpSettings {
  companyCode: string;
  leaveCode: string;
}

/** Null until the fleet has set both codes. */
export function getAdpSettings({payrollCompanyCode, payrollLeaveCode}: Fleet): AdpSettings | null {
  if (!payrollCompanyCode || !payrollLeaveCode) return null;
  return {companyCode: payrollCompanyCode, leaveCode: payrollLeaveCode};
}

export const buildCsvFileName = ({from, to}: PayPeriod) => `payroll-${from}-to-${to}.csv`;

/** ADP requires `PRcccEPI.csv`, with a two-character company code padded by an underscore. */
export const buildAdpFileName = ({companyCode}: AdpSettings) =>
  `PR${companyCode.padEnd(3, '_')}EPI.csv`;

/** Entries with leave that an ADP file cannot hold, because its rows are keyed by `payrollId`. */
export const selectAdpOmissions = (entries: PayrollEntry[]) =>
  entries.filter(({daysOff, payrollId}) => daysOff > 0 && !payrollId);

const MAX_LISTED_NAMES = 5;

/** "Ana", "Ana and Jon", or the first MAX_LISTED_NAMES followed by "and 3 more". */
export function formatDriverNames(entries: PayrollEntry[]): string {
  const names = entries.slice(0, MAX_LISTED_NAMES).map(({name}) => name);
  if (entries.length > names.length) names.push(`${entries.length - names.length} more`);
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join('');
}
