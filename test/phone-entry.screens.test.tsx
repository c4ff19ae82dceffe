import './native-libraries';
import './native-styles';
import {act, fireEvent, renderAsync, screen, waitFor} from '@testing-library/react-native';
import {ROLES, routes, type Role, type Route} from '@vanside/contract';
import {AppRegistry, Pressable, processColor, StyleSheet, View} from 'react-native';
import {layoutOf} from '@/app/navigation/layouts';
import {TabBar} from '@/app/navigation/TabBar';
import {palettes} from '@/components/ui/theme/tokens';
import {nativeDevice} from '@/native/device';
import {REVIEW_PANELS} from '@/shared/navigation';
import {findNativeProblems} from './native-tree';
import {buildSampleResponse, getSampleId} from './sample-response';
import {answerMe} from './sessions';
import {createTestPhone} from './test-phone';

// These tests render React Native's own components, which the browser tests never load.

const TODAY = '2027-01-10';

jest.mock('../global.css', () => ({}));
jest.useFakeTimers({now: new Date(`${TODAY}T17:00:00Z`)});

const registration = jest.spyOn(AppRegistry, 'registerComponent');
require('../index');
const [appName, provideRoot] = registration.mock.calls[0] as Parameters<
  typeof AppRegistry.registerComponent
>;
const Root = provideRoot();

const id = getSampleId();
// The app keeps its first vault for the life of the process.
const {vault} = createTestPhone().device;

// The last answer registered wins, and /requests/:id must not shadow a literal path beside it.
const routesByPriority = Object.values<Route>(routes).sort(
  (first, second) => Number(!first.params) - Number(!second.params),
);

/** The params of each visit to the screen `screenName`. */
function getVisitParams(screenName: string): object[] {
  if (screenName === 'Import' || screenName === 'ImportHistory') return [{kind: 'roster'}];
  if (screenName === 'Reviews') return REVIEW_PANELS.map(panel => ({panel}));
  return [{id, driverId: id, threadId: id}];
}

const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(100));

/** Launches signed in as `role`, or signed out. Every read returns sample data. */
async function launchApp(role?: Role) {
  const phone = createTestPhone();
  Object.assign(nativeDevice, phone.server.network, {vault, storage: phone.device.storage});
  await (role ? vault.write({accessToken: 'access', refreshToken: 'refresh'}) : vault.clear());

  for (const route of routesByPriority) {
    if (route.method !== 'GET' || !route.response) continue;
    phone.server.answer(route, buildSampleResponse(route.response, {today: TODAY}) as never);
  }
  answerMe(phone, {id, role});

  await renderAsync(<Root />);
  await flushUpdates();
}

const consoleError = jest.spyOn(console, 'error');

beforeEach(() => consoleError.mockClear());
afterEach(() => expect(consoleError.mock.calls).toEqual([]));

test('starts on sign-in, under the name that both phone projects launch', async () => {
  await launchApp();

  expect(appName).toBe('Vanside');
  expect(screen.getByRole('button', {name: 'Send code'})).toBeOnTheScreen();
  expect(findNativeProblems()).toEqual([]);
});

test('a themed class resolves to its palette color', async () => {
  await launchApp();

  const {style} = screen.getByRole('button', {name: 'Send code'}).props;
  expect(processColor(StyleSheet.flatten(style).backgroundColor)).toBe(
    processColor(palettes.light.action),
  );
});

test('a sheet renders', async () => {
  await launchApp();

  fireEvent.press(screen.getByRole('button', {name: /^Country/}));
  await flushUpdates();

  expect(screen.getByText('United States')).toBeOnTheScreen();
  expect(findNativeProblems()).toEqual([]);
});

test('the tree check reports a nested Pressable and a bare string', async () => {
  await renderAsync(
    <View accessible>
      <Pressable>{0}</Pressable>
    </View>,
  );

  expect(findNativeProblems()).toEqual([
    'a Pressable is nested in an accessible view',
    '"0" is outside <Text>',
  ]);
});

/** Tabs stay mounted, so they come last. HR skips what it shares with a dispatcher. */
function getScreenNames(role: Role): string[] {
  const {tabs, screens} = layoutOf(role);
  const skippedNames = role === 'HR' ? getScreenNames('Dispatcher') : [];
  return [...screens, ...tabs].map(({name}) => name).filter(name => !skippedNames.includes(name));
}

test.each(ROLES)('every screen of the role %s renders its data', async role => {
  await launchApp(role);
  const {navigation} = screen.UNSAFE_getByType(TabBar).props;
  const stack = navigation.getParent();

  for (const name of getScreenNames(role)) {
    for (const params of getVisitParams(name)) {
      await act(async () => navigation.navigate(name, params));
      await flushUpdates();
      await waitFor(() =>
        expect(screen.queryAllByLabelText(/^Loading( messages)?$/)).toHaveLength(0),
      );

      const state = (navigation.isFocused() ? navigation : stack).getState();
      expect({
        name: state.routes[state.index].name,
        hasError: screen.queryAllByText(/couldn't load|went wrong/).length > 0,
        problems: findNativeProblems(),
      }).toEqual({name, hasError: false, problems: []});

      if (!navigation.isFocused()) await act(async () => stack.popToTop());
    }
  }
});
