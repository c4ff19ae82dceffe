import {countOf, dateInWords, type PayrollEntry} from '@vanside/contract';

export interface PayrollRow {
  entry: PayrollEntry;
  warnings: string[];
}

export function formatDayCounts({daysRouted, daysOff, callOuts}: PayrollEntry): string {
  const parts = [
    daysRouted > 0 && `${countOf(daysRouted, 'day')} routed`,
    daysOff > 0 && `${countOf(daysOff, 'day')} off`,
    callOuts > 0 && countOf(callOuts, 'call-out'),
  ];
  return parts.filter(Boolean).join(' · ') || 'No days in this period';
}

function findDuplicatePayrollIds(entries: PayrollEntry[]): Set<string> {
  const seenIds = new Set<string>();
  const duplicateIds = new Set<string>();
  for (const {payrollId} of entries) {
    if (!payrollId) continue;
    if (seenIds.has(payrollId)) duplicateIds.add(payrollId);
    seenIds.add(payrollId);
  }
  return duplicateIds;
}

function getWarnings(
  {accountDeleted, payrollId, conflictDates}: PayrollEntry,
  duplicateIds: Set<string>,
) {
  const warnings = [];
  if (accountDeleted) warnings.push('Account deleted, so these days have no name or payroll ID');
  else if (!payrollId) warnings.push('No payroll ID');
  else if (duplicateIds.has(payrollId))
    warnings.push(`Shares payroll ID ${payrollId} with someone`);

  if (conflictDates.length > 0) {
    const dates = conflictDates.map(date => dateInWords(date)).join(', ');
    warnings.push(`Had a route during time off on ${dates}, counted as time off`);
  }
  return warnings;
}

/** Pairs each entry with its warnings. Rows that have any come first. */
export function buildPayrollRows(entries: PayrollEntry[]): PayrollRow[] {
  const duplicateIds = findDuplicatePayrollIds(entries);
  const rows = entries.map(entry => ({entry, warnings: getWarnings(entry, duplicateIds)}));
  return [
    ...rows.filter(({warnings}) => warnings.length > 0),
    ...rows.filter(({warnings}) => warnings.length === 0),
  ];
}
