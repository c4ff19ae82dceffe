import {bagOrderCourier} from '@/features/bag-orders/model/courier';
import {inspectionCourier} from '@/features/inspections/model/courier';
import {messageSender} from '@/features/messages/model/messageSender';
import {createAuth} from '@/shared/auth/auth';
import type {Tokens} from '@/shared/device';
import {plainPhoto} from '../../server/test/pictures';
import {createMemoryStorage} from '../../test/memory-storage';
import type {createLossyNetwork} from './lossy-network';

const RETRY_DELAY_MS = 100;

export type HeadlessApp = Awaited<ReturnType<typeof startHeadlessApp>>;

async function buildPhotoForm() {
  const form = new FormData();
  form.append('file', new File([Buffer.from(await plainPhoto())], 'photo.jpg'));
  return form;
}

/** The app's real session, outbox and socket code, with no screens, on an in-memory phone. */
export async function startHeadlessApp(
  driver: Tokens & {id: string},
  {network, setOnline}: ReturnType<typeof createLossyNetwork>,
) {
  const {vault, storage, files} = createMemoryStorage(driver);
  const device = {
    ...network,
    // Replaced on each request by the lossy network.
    serverUrl: 'http://127.0.0.1',
    appVersion: '1.0.0',
    vault,
    storage,
    files: {...files, toFormData: buildPhotoForm},
    notifier: {async clearAll() {}},
  };
  const auth = createAuth(device, {
    couriers: {message: messageSender, inspection: inspectionCourier, 'bag-order': bagOrderCourier},
    retryDelayMs: () => RETRY_DELAY_MS,
  });
  // The first start stalls if the response to GET /me is lost.
  do await auth.resume();
  while (auth.store.getState().status === 'stalled');

  return {
    driverId: driver.id,
    setOnline,
    stop: auth.suspend,

    /** Discards all in-memory state, and starts again from storage. */
    async restart() {
      await auth.suspend();
      await auth.resume();
    },

    getOutbox() {
      const state = auth.store.getState();
      if (state.status !== 'signed-in') throw new Error(`Driver ${driver.id} is ${state.status}.`);
      return state.session.outbox;
    },
  };
}
