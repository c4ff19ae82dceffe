import {routes, type Me} from '@vanside/contract';
import {createAuth, type Auth} from '@/shared/auth/auth';
import type {Couriers} from '@/shared/outbox';
import type {TestPhone} from './test-phone';

/** A driver in Seattle, as /me answers at this moment. */
export const testMe = (changes: Partial<Me> = {}): Me => ({
  id: 'maya',
  fleetId: 'cascade',
  name: 'Maya Torres',
  phone: '+12065550142',
  role: 'Driver',
  authSub: 'auth-maya',
  active: true,
  deletedAt: null,
  pushToken: null,
  notifyRoute: true,
  notifySafety: true,
  notifyHR: true,
  fleet: {
    id: 'cascade',
    name: 'Cascade Parcel',
    timezone: 'America/Los_Angeles',
    cameraIntegration: true,
    dispatchPhone: '+12065550100',
    payrollUrl: null,
  },
  clock: {now: new Date().toISOString(), offsets: [{from: '2026-11-01T09:00:00Z', minutes: -480}]},
  ...changes,
});

export function sessionOf(auth: Auth) {
  const state = auth.store.getState();
  if (state.status !== 'signed-in') throw new Error(`The phone is ${state.status}.`);
  return state.session;
}

/** Starts all of the app but its screens. `auth.suspend()` and another start is a restart. */
export async function startAuth({device}: TestPhone, couriers: Couriers = {}) {
  const auth = createAuth(device, {couriers});
  await auth.resume();
  return auth;
}

export const answerMe = ({server}: TestPhone, changes?: Partial<Me>) =>
  server.answer(routes.getMe, () => testMe(changes));

/** A promise that the test settles, to hold an answer back. */
export function heldBack<Value = void>() {
  let release: (value: Value) => void = () => {};
  const promise = new Promise<Value>(resolve => (release = resolve));
  return {promise, release};
}
