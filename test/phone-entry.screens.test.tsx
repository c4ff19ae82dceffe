import './native-libraries';
import {act, renderAsync, screen, waitFor} from '@testing-library/react-native';
import {ROLES, routes, type Me, type Role} from '@vanside/contract';
import {AppRegistry} from 'react-native';
import {layoutOf} from '@/app/navigation/layouts';
import {TabBar} from '@/app/navigation/TabBar';
import {nativeDevice} from '@/native/device';
import {createTestPhone} from './test-phone';

jest.mock('../global.css', () => ({}));
jest.useFakeTimers();

const registration = jest.spyOn(AppRegistry, 'registerComponent');
require('../index');
const [appName, provideRoot] = registration.mock.calls[0] as Parameters<
  typeof AppRegistry.registerComponent
>;
const Root = provideRoot();

const id = '7d1f0c52-3b9e-4a67-8c21-5e4d9b0a6f13';
const paramsOf = (name: string) =>
  name === 'Import' ? {kind: 'roster'} : {id, driverId: id, threadId: id};

const personWith = (role: Role): Me => ({
  id,
  role,
  fleetId: id,
  name: 'Maya Torres',
  phone: '+12065550142',
  authSub: 'auth-maya',
  active: true,
  deletedAt: null,
  pushToken: null,
  notifyRoute: true,
  notifySafety: true,
  notifyHR: true,
  fleet: {
    id,
    name: 'Harborview',
    timezone: 'UTC',
    cameraIntegration: true,
    dispatchPhone: null,
    payrollUrl: null,
  },
  clock: {now: new Date().toISOString(), offsets: [{from: '2000-01-01T00:00:00Z', minutes: 0}]},
});

test('registers the app under the name that both phone projects start', () => {
  expect(appName).toBe('Vanside');
});

// This runs the screens on React Native's own components, which the browser tests never load.
test.each(ROLES)('every screen for the role %s opens on a phone', async role => {
  const errors = jest.spyOn(console, 'error');
  const {device, server} = createTestPhone();
  Object.assign(nativeDevice, server.network, {vault: device.vault, storage: device.storage});
  server.answer(routes.getMe, personWith(role));

  await renderAsync(<Root />);
  const {navigation} = (await waitFor(() => screen.UNSAFE_getByType(TabBar))).props;

  const {tabs, screens} = layoutOf(role);
  for (const {name} of [...tabs, ...screens]) {
    await act(async () => navigation.navigate(name, paramsOf(name)));
    await act(() => jest.advanceTimersByTimeAsync(100));
    expect(
      screen.UNSAFE_root.findAll(node => node.props.route?.name === name).length,
    ).toBeGreaterThan(0);
  }
  await screen.unmountAsync();
  expect(errors.mock.calls).toEqual([]);
});
