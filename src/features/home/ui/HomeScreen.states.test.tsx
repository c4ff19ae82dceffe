import {screen} from '@testing-library/react-native';
import {routes, type Today} from '@vanside/contract';
import {runBackgroundSync} from '@/app';
import {buildAssignment, buildEmptyToday} from '../../../../test/home-fixtures';
import {renderApp} from '../../../../test/render-app';
import {answerMe} from '../../../../test/sessions';
import {createTestPhone} from '../../../../test/test-phone';
import {advanceTime, pressLabel, setOnline} from '../../../../test/user-actions';

const DATE = '2027-01-07';
jest.useFakeTimers({now: new Date(`${DATE}T09:02:00-08:00`)});

const ASSIGNMENT = buildAssignment(DATE);
const CALL_OUT = {id: 'request', type: 'CallOut', startDate: DATE, endDate: DATE} as const;

async function renderHome(overrides: Partial<Today>) {
  const phone = createTestPhone();
  answerMe(phone);
  phone.server.answer(routes.getToday, {...buildEmptyToday(DATE), ...overrides});
  await renderApp(phone);
  await screen.findByLabelText("Today's route");
  return phone;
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

describe('a route is readable offline', () => {
  const routedDay = {...buildEmptyToday(DATE), assignment: ASSIGNMENT};

  test('when it was assigned while another tab was focused', async () => {
    const phone = await renderHome({});
    await pressLabel('Me');
    phone.server.answer(routes.getToday, routedDay);
    phone.server.sendFrame({type: 'changed', data: {topics: ['assignments']}});
    await advanceTime(500);
    await setOnline(phone, false);

    await pressLabel('Home');

    expect(screen.getByText('CX142')).toBeOnTheScreen();
  });

  test('when it was assigned while the app was closed, and a background sync ran', async () => {
    const phone = await renderHome({});
    await screen.unmountAsync();
    phone.server.answer(routes.getToday, routedDay);
    await runBackgroundSync(phone.device);
    await setOnline(phone, false);

    await renderApp(phone);

    expect(await screen.findByText('CX142')).toBeOnTheScreen();
  });
});
