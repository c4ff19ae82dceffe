import {expect, test} from 'vitest';
import {isOdometerDoubtful} from './checklist';

test.each([
  {reading: 47_999, expected: true},
  {reading: 48_000, expected: false},
  {reading: 48_500, expected: false},
  {reading: 48_501, expected: true},
])('isOdometerDoubtful is $expected for $reading after 48000', ({reading, expected}) => {
  expect(isOdometerDoubtful(reading, 48_000)).toBe(expected);
});
