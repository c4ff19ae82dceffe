import type {PushMessage} from '@vanside/contract';
import {persist} from 'zustand/middleware';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {PermissionName, PermissionState, Tokens} from '@/shared/device';

/** What a preview phone's operating system knows. It outlives the app, as on a real phone. */
export interface SystemState {
  tokens: Tokens | null;
  airplane: boolean;
  inBackground: boolean;
  permissions: Record<PermissionName, PermissionState>;
  /** The notification tray, newest first. */
  notifications: PushMessage[];
  /** A tap that the app has not been told of yet. */
  tapped: PushMessage | null;
  pushToken: string;
  deliveredPushIds: string[];
  openedLinks: string[];
  /** Raising this restarts the app. */
  restarts: number;
  /** The next start erases the app's data and begins with these tokens. */
  nextSignIn: Tokens | null;
}

export type PhoneSystem = StoreApi<SystemState>;

declare global {
  interface Window {
    /** How browser tests reach the phone that a page runs. */
    phoneSystem: PhoneSystem;
  }
}

export const systemKey = (phoneName: string) => `${phoneName}.system`;
export const appStoragePrefix = (phoneName: string) => `${phoneName}.app.`;

/** The panel and the phone's frame each open the same system, and see each other's changes. */
export function openSystem(phoneName: string): PhoneSystem {
  const system = createStore<SystemState>()(
    persist(
      (): SystemState => ({
        tokens: null,
        airplane: false,
        inBackground: false,
        permissions: {camera: 'askable', location: 'askable', notifications: 'granted'},
        notifications: [],
        tapped: null,
        pushToken: crypto.randomUUID(),
        deliveredPushIds: [],
        openedLinks: [],
        restarts: 0,
        nextSignIn: null,
      }),
      {name: systemKey(phoneName)},
    ),
  );
  window.addEventListener('storage', ({key}) => {
    if (key === systemKey(phoneName)) void system.persist.rehydrate();
  });
  return system;
}

/** Compares by content, since a change made in another frame renews every object. */
export function watch<Field extends keyof SystemState>(
  system: PhoneSystem,
  field: Field,
  listener: (value: SystemState[Field], before: SystemState[Field]) => void,
) {
  return system.subscribe(({[field]: value}, {[field]: before}) => {
    if (JSON.stringify(value) !== JSON.stringify(before)) listener(value, before);
  });
}

export function setPermission(system: PhoneSystem, name: PermissionName, state: PermissionState) {
  system.setState(({permissions}) => ({permissions: {...permissions, [name]: state}}));
}

export function tapNotification(system: PhoneSystem, tapped: PushMessage) {
  system.setState(({notifications}) => ({
    tapped,
    notifications: notifications.filter(({id}) => id !== tapped.id),
  }));
}

export function restartApp(system: PhoneSystem, nextSignIn: Tokens | null = null) {
  system.setState(({restarts}) => ({restarts: restarts + 1, nextSignIn}));
}
