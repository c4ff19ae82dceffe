import '../../test/native-libraries';
import {Platform} from 'react-native';
import * as Library from 'react-native-permissions';
import {permissions} from './permissions';

const system = jest.mocked(Library);
const {ANDROID, IOS} = Library.PERMISSIONS;

test.each([
  ['granted', 'granted'],
  ['denied', 'askable'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
] as const)('reads the library’s %s as %s', async (status, state) => {
  system.check.mockResolvedValueOnce(status);
  expect(await permissions.check('camera')).toBe(state);
  expect(system.check).toHaveBeenLastCalledWith(
    Platform.OS === 'ios' ? IOS.CAMERA : ANDROID.CAMERA,
  );
});

test('is content with an approximate location', async () => {
  system.requestMultiple.mockResolvedValueOnce({
    [IOS.LOCATION_WHEN_IN_USE]: 'granted',
    [ANDROID.ACCESS_COARSE_LOCATION]: 'granted',
    [ANDROID.ACCESS_FINE_LOCATION]: 'denied',
  } as Record<Library.Permission, Library.PermissionStatus>);
  expect(await permissions.request('location')).toBe('granted');
});

test('remembers a final refusal until settings undo it', async () => {
  system.checkNotifications.mockResolvedValue({status: 'denied', settings: {}});
  system.requestNotifications.mockResolvedValue({status: 'blocked', settings: {}});
  expect(await permissions.check('notifications')).toBe('askable');

  await permissions.request('notifications');
  expect(await permissions.check('notifications')).toBe('denied');

  system.checkNotifications.mockResolvedValue({status: 'granted', settings: {}});
  expect(await permissions.check('notifications')).toBe('granted');
});
