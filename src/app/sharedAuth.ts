import {createAuth} from '@/shared/auth';
import type {Device} from '@/shared/device';
import {gather} from './features';

function share(device: Device) {
  const auth = createAuth(device, {couriers: gather('couriers')});
  let holders = 0;
  return {
    auth,
    hold() {
      holders++;
      return auth.resume();
    },
    async release() {
      if (--holders === 0) await auth.suspend();
    },
  };
}

const byDevice = new WeakMap<Device, ReturnType<typeof share>>();

/** The screens and a background run share one session, since two would race over tokens and work. */
export function sharedAuthOf(device: Device) {
  const shared = byDevice.get(device) ?? share(device);
  byDevice.set(device, shared);
  return shared;
}
