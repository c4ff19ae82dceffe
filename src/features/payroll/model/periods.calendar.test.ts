import {buildCalendarMonths, getPresetPeriods} from './periods';

test('week presets run from Sunday to Saturday', () => {
  expect(getPresetPeriods('2027-01-03')).toMatchObject({
    'This week': {from: '2027-01-03', to: '2027-01-09'},
    'Last week': {from: '2026-12-27', to: '2027-01-02'},
    'Last 2 weeks': {from: '2026-12-20', to: '2027-01-02'},
  });
});

test('month presets include a leap day', () => {
  expect(getPresetPeriods('2028-03-31')).toMatchObject({
    'This month': {from: '2028-03-01', to: '2028-03-31'},
    'Last month': {from: '2028-02-01', to: '2028-02-29'},
  });
});

test('the calendar splits a week at a month boundary and keeps weekday columns', () => {
  expect(buildCalendarMonths({from: '2026-12-30', to: '2027-01-01'})).toEqual([
    {firstDate: '2026-12-30', weeks: [[null, null, null, '2026-12-30', '2026-12-31', null, null]]},
    {firstDate: '2027-01-01', weeks: [[null, null, null, null, null, '2027-01-01', null]]},
  ]);
});
