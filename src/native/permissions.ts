import {Platform} from 'react-native';
import {
  PERMISSIONS,
  check,
  checkNotifications,
  openSettings,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type {PermissionName, Permissions, PermissionState} from '@/shared/device';

type SystemPermission = Record<'check' | 'request', () => Promise<PermissionStatus>>;

/** The first one decides. The others are asked for in the same prompt. */
const systemPermission = (needed: Permission, ...welcome: Permission[]): SystemPermission => ({
  check: () => check(needed),
  request: async () => (await requestMultiple([needed, ...welcome]))[needed],
});

const {ANDROID, IOS} = PERMISSIONS;
const onIos = Platform.OS === 'ios';

const SYSTEM: Record<PermissionName, SystemPermission> = {
  camera: systemPermission(onIos ? IOS.CAMERA : ANDROID.CAMERA),
  location: onIos
    ? systemPermission(IOS.LOCATION_WHEN_IN_USE)
    : systemPermission(ANDROID.ACCESS_COARSE_LOCATION, ANDROID.ACCESS_FINE_LOCATION),
  notifications: {
    check: async () => (await checkNotifications()).status,
    request: async () => (await requestNotifications(['alert', 'sound'])).status,
  },
};

const STATES: Record<PermissionStatus, PermissionState> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'askable',
  blocked: 'denied',
  unavailable: 'denied',
};

// Android admits that it will not ask again only in answer to a request, never to a check.
const blocked = new Set<PermissionName>();

export const permissions: Permissions = {
  async check(name) {
    const state = STATES[await SYSTEM[name].check()];
    if (state === 'granted') blocked.delete(name);
    return blocked.has(name) ? 'denied' : state;
  },

  async request(name) {
    const state = STATES[await SYSTEM[name].request()];
    if (state === 'denied') blocked.add(name);
    return state;
  },

  openSettings: name => openSettings(name === 'notifications' ? 'notifications' : 'application'),
};
