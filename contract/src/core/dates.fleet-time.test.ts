import fc from 'fast-check';
import {expect, test} from 'vitest';
import {addDays, daysBetween, instantOf, isCalendarDate, wallTimeAt, weekStartOf} from './dates';

const losAngeles = [
  {from: '2026-11-01T09:00:00Z', minutes: -480},
  {from: '2027-03-14T10:00:00Z', minutes: -420},
  {from: '2027-11-07T09:00:00Z', minutes: -480},
];

test.each([
  ['2027-03-13', '07:00', '2027-03-13T15:00Z'],
  ['2027-03-14', '07:00', '2027-03-14T14:00Z'],
  ['2027-03-14', '02:30', '2027-03-14T10:30Z'],
  ['2027-11-07', '01:30', '2027-11-07T08:30Z'],
  ['2027-11-07', '07:00', '2027-11-07T15:00Z'],
])('%s %s in Los Angeles is %s', (date, time, instant) => {
  expect(instantOf({date, time}, losAngeles)).toBe(Date.parse(instant));
});

test("the fleet's wall time agrees with Intl all year", () => {
  const intl = new Intl.DateTimeFormat('sv', {
    timeZone: 'America/Los_Angeles',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const instants = fc.integer({min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01')});
  fc.assert(
    fc.property(instants, instant => {
      const {date, time} = wallTimeAt(instant, losAngeles);
      expect(`${date} ${time}`).toBe(intl.format(instant));
    }),
    {seed: 7, numRuns: 500},
  );
});

test('a week starts on the Sunday at or before a date', () => {
  fc.assert(
    fc.property(fc.nat(3_000), days => {
      const date = addDays('2024-01-01', days);
      expect(daysBetween(weekStartOf(date), date)).toBe(new Date(date).getUTCDay());
    }),
    {seed: 7},
  );
});

test('only real dates are calendar dates', () => {
  const texts = ['2028-02-29', '2027-02-29', '2027-13-01', '2027-1-7', '0000-01-01', ''];
  expect(texts.filter(isCalendarDate)).toEqual(['2028-02-29']);
});
