import {MINUTE_MS, type Today} from '@vanside/contract';
import {buildAssignment} from '../../../../test/home-fixtures';
import {rolledOver} from './rollOver';
import {documentsToSign, greeting, timeUntilShift} from './words';

const THURSDAY: Today = {
  date: '2027-01-07',
  assignment: buildAssignment('2027-01-07'),
  nextAssignment: buildAssignment('2027-01-09'),
  inspection: {id: 'inspection', failCount: 1, performedAt: '2027-01-07T17:13:00.000Z'},
  vanDefects: 1,
  score: {weekStart: '2026-12-27', overall: 88, tier: 'Great', change: 3},
  toSign: null,
  toReview: null,
  absence: {id: 'request', type: 'TimeOff', startDate: '2027-01-08', endDate: '2027-01-08'},
};

describe("Thursday's answer, kept on a phone with no signal", () => {
  const {score, absence, nextAssignment} = THURSDAY;

  it("gives Friday neither Thursday's route nor its inspection", () => {
    expect(rolledOver(THURSDAY, '2027-01-08')).toMatchObject({
      assignment: null,
      inspection: null,
      vanDefects: 0,
      nextAssignment,
      score,
      absence,
    });
  });

  it('gives Saturday the route that was next', () => {
    expect(rolledOver(THURSDAY, '2027-01-09')).toMatchObject({
      assignment: nextAssignment,
      nextAssignment: null,
      absence: null,
    });
  });

  it('gives Sunday no route', () => {
    expect(rolledOver(THURSDAY, '2027-01-10')).toMatchObject({
      assignment: null,
      nextAssignment: null,
    });
  });
});

it.each([
  [0.2, 'Starts in 1 min'],
  [48, 'Starts in 48 min'],
  [59.5, 'Starts in 1 h'],
  [125, 'Starts in 2 h 5 min'],
  [0, 'Started'],
])('%d minutes before the shift reads "%s"', (minutes, words) => {
  expect(timeUntilShift(minutes * MINUTE_MS)).toBe(words);
});

it('greets by first name and the time of day', () => {
  expect(['11:59', '12:00', '17:00'].map(time => greeting('Maya Chen', time))).toEqual([
    'Good morning, Maya',
    'Good afternoon, Maya',
    'Good evening, Maya',
  ]);
});

it('says when a plan is due, or was', () => {
  const plan = {count: 1, id: 'plan', kind: 'CorrectiveAction', dueDate: '2027-01-22'} as const;
  const on = (today: string) => documentsToSign(plan, today).subtitle;
  expect(['2027-01-07', '2027-01-22', '2027-01-23'].map(on)).toEqual([
    'Plan due Jan 22',
    'Plan due today',
    'Plan was due Jan 22',
  ]);
});
