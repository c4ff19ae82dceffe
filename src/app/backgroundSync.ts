import type {Device} from '@/shared/device';
import {features} from './features';
import {refetchOfflineQueries} from './offlineQueries';
import {sharedAuthOf} from './sharedAuth';

/** Sends queued work and lets each feature catch up, whether or not the app is on screen. */
export async function runBackgroundSync(device: Device): Promise<void> {
  const {auth, hold, release} = sharedAuthOf(device);
  try {
    await hold();
    const state = auth.store.getState();
    if (state.status !== 'signed-in') return;
    await Promise.allSettled([
      state.session.outbox.flush(),
      refetchOfflineQueries(state.session),
      ...features.map(async feature => feature.syncInBackground?.(state.session, device)),
    ]);
  } finally {
    await release();
  }
}
