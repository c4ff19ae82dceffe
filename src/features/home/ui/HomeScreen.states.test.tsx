import {screen} from '@testing-library/react-native';
import {routes, type Assignment, type Today} from '@vanside/contract';
import {buildEmptyToday} from '../../../../test/inspection-fixtures';
import {renderApp} from '../../../../test/render-app';
import {answerMe} from '../../../../test/sessions';
import {createTestPhone} from '../../../../test/test-phone';

const DATE = '2027-01-07';
jest.useFakeTimers({now: new Date(`${DATE}T09:02:00-08:00`)});

const ASSIGNMENT: Assignment = {
  id: 'assignment',
  driverId: 'maya',
  date: DATE,
  routeCode: 'CX142',
  station: 'DWA7 Kent',
  shiftStart: '09:50',
  wave: null,
  vanId: 'V-218',
  staging: null,
  version: 1,
  updatedAt: `${DATE}T07:42:00-08:00`,
  seenAt: `${DATE}T08:00:00-08:00`,
};
const CALL_OUT = {id: 'request', type: 'CallOut', startDate: DATE, endDate: DATE} as const;

async function renderHome(overrides: Partial<Today>) {
  const phone = createTestPhone();
  answerMe(phone);
  phone.server.answer(routes.getToday, {...buildEmptyToday(DATE), ...overrides});
  await renderApp(phone);
  await screen.findByLabelText("Today's route");
}

test('an edited route shows when it changed', async () => {
  await renderHome({assignment: {...ASSIGNMENT, version: 2}});
  expect(screen.getByText('Changed: Today, 7:42 AM')).toBeOnTheScreen();
});

test('an absent driver with no route has no inspection due', async () => {
  await renderHome({absence: CALL_OUT});
  expect(screen.getByText('You called out today')).toBeOnTheScreen();
  expect(screen.queryByText('Start inspection')).toBeNull();
});

test('an absent driver who still has a route can start an inspection', async () => {
  await renderHome({absence: CALL_OUT, assignment: ASSIGNMENT});
  expect(screen.getByText('Start inspection')).toBeOnTheScreen();
});
