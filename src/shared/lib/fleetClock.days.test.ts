import {MINUTE_MS} from '@vanside/contract';
import {answerMe, sessionOf, startAuth} from '../../../test/sessions';
import {createTestPhone} from '../../../test/test-phone';
import {fleetClock} from './fleetClock';

const PACIFIC = [
  {from: '2026-11-01T09:00:00Z', minutes: -480},
  {from: '2027-03-14T10:00:00Z', minutes: -420},
];

it("puts days and instants in the fleet's words", () => {
  jest.useFakeTimers({now: Date.parse('2027-01-08T03:00:00Z')});
  const clock = fleetClock(PACIFIC, 0);
  const days = ['2027-01-07', '2027-01-08', '2027-01-06', '2027-01-05', '2026-12-29'];
  expect(days.map(date => clock.day(date))).toEqual([
    'Today',
    'Tomorrow',
    'Yesterday',
    'Jan 5',
    'Dec 29',
  ]);
  expect(clock.day('2026-02-03')).toBe('Feb 3, 2026');
  expect(clock.timeOrDayOf('2027-01-07T17:50:00Z')).toBe('9:50 AM');
  expect(clock.dayAndTimeOf('2027-01-07T07:59:00Z')).toBe('Yesterday, 11:59 PM');
  expect(clock.timeOf('2027-03-14T14:00:00Z')).toBe('7:00 AM');
});

it("turns the day at the fleet's midnight offline, on a phone whose clock is days out", async () => {
  jest.useFakeTimers({now: Date.parse('2027-01-02T12:34:56Z')});
  const phone = createTestPhone();
  answerMe(phone);
  const online = await startAuth(phone);
  phone.server.sendFrame({type: 'pong', data: {now: '2027-01-08T07:55:00Z'}});
  phone.server.setOnline(false);
  await online.suspend();

  const {store} = sessionOf(await startAuth(phone)).profile;
  jest.advanceTimersByTime(5 * MINUTE_MS - 1);
  expect(store.getState().clock.today).toBe('2027-01-07');
  jest.advanceTimersByTime(1);
  expect(store.getState().clock.today).toBe('2027-01-08');
});
