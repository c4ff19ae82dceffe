import {fleetClock} from '@/shared/lib/fleetClock';
import {isDraftExpired} from './draftExpiry';

const clock = fleetClock([{from: '2026-11-01T09:00:00Z', minutes: -480}], 0);
const parseFleetTime = (dateTime: string) => Date.parse(`${dateTime}:00-08:00`);

it.each([
  {savedAt: '2027-01-07T06:00', now: '2027-01-07T23:00', expected: false},
  {savedAt: '2027-01-07T23:55', now: '2027-01-08T01:55', expected: false},
  {savedAt: '2027-01-07T23:55', now: '2027-01-08T01:56', expected: true},
  {savedAt: '2027-01-07T20:00', now: '2027-01-08T06:00', expected: true},
])('returns $expected at $now for a draft saved at $savedAt', ({savedAt, now, expected}) => {
  expect(isDraftExpired(parseFleetTime(savedAt), parseFleetTime(now), clock)).toBe(expected);
});
