import {expect, test} from 'vitest';
import {describeDismissalEffect, describeScoreEffect} from './score-effect';

const EVENT = {affectsScore: true, dismissedAt: null, score: null};
const dismissedAt = '2025-03-05T10:00:00Z';
const buildScore = (safetySource, safetyEvents = 2) => ({overall: 88, safetySource, safetyEvents});

test.each([
  ["That week's score isn't out yet", {}],
  ['2 events took 6 points off your score', {score: buildScore('counted')}],
  ['12 events took 30 points off your score', {score: buildScore('counted', 12)}],
  ['No points came off your score for safety', {score: buildScore('imported', 0)}],
  ["This event doesn't count toward your score", {affectsScore: false}],
  ["Dismissed, so it doesn't count toward your score", {dismissedAt, score: buildScore('counted')}],
  [
    "Dismissed, but that week's count came from the retailer's scorecard, so your score stays as it was",
    {dismissedAt, score: buildScore('imported')},
  ],
])('the driver reads: %s', (expectedText, overrides) => {
  expect(describeScoreEffect({...EVENT, ...overrides}, 'driver')).toBe(expectedText);
});

test.each(['imported', 'typed'])(
  "staff are told that a dismissal won't change a count that is %s",
  source => {
    expect(describeDismissalEffect({...EVENT, score: buildScore(source)})).toContain(
      "won't change",
    );
  },
);
