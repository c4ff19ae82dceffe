import type {PayrollEntry} from '@vanside/contract';
import {buildPayrollRows} from './rows';

const buildEntry = (overrides: Partial<PayrollEntry>): PayrollEntry => ({
  driverId: 'driver',
  name: 'Maya Chen',
  externalId: null,
  payrollId: 'P-1',
  accountDeleted: false,
  daysRouted: 0,
  daysOff: 0,
  callOuts: 0,
  leaveHours: 0,
  routedDates: [],
  timeOffDates: [],
  callOutDates: [],
  conflictDates: [],
  ...overrides,
});

const getWarnings = (...overrides: Partial<PayrollEntry>[]) =>
  buildPayrollRows(overrides.map(buildEntry)).map(({warnings}) => warnings);

test('a row without a payroll ID sorts before rows without warnings', () => {
  expect(getWarnings({}, {payrollId: null})).toEqual([['No payroll ID'], []]);
});

test('both holders of a duplicate payroll ID get a warning', () => {
  const expectedWarnings = ['Shares payroll ID P-1 with someone'];
  expect(getWarnings({}, {}, {payrollId: 'P-2'})).toEqual([expectedWarnings, expectedWarnings, []]);
});

test("a deleted account's warning replaces the one for its missing payroll ID", () => {
  expect(getWarnings({accountDeleted: true, payrollId: null})).toEqual([
    [expect.stringMatching(/^Account deleted/)],
  ]);
});

test('a conflict warning lists its dates', () => {
  expect(getWarnings({conflictDates: ['2027-01-04', '2027-01-05']})).toEqual([
    [expect.stringContaining('Jan 4, Jan 5')],
  ]);
});
