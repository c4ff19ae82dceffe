import {randomUUID} from 'node:crypto';
import {sql, type Db} from '../../platform/db';
import {found} from '../../platform/errors';
import {announceChange, staffAnd} from '../../platform/live';
import type {Services} from '../../platform/services';
import {attachMedia, discardMedia, registerMedia} from '../media';
import {validateClipStream} from './clip-validation';

interface ClipTarget {
  fleetId: string;
  eventId: string;
  /** What happens when the event has a clip by the time this one is written. */
  onConflict: 'replace' | 'skip';
}

const discardClip = (tx: Db, key: string) => discardMedia(tx, sql`key = ${key}`);

async function attachClip(tx: Db, {fleetId, eventId, onConflict}: ClipTarget, key: string) {
  const event = await tx.first<{driverId: string; clipKey: string | null}>(sql`
    select driver_id, clip_key from safety_events
    where id = ${eventId} and fleet_id = ${fleetId} for update`);
  const {driverId, clipKey: previousKey} = found(event, 'safety event');
  const isSkipped = previousKey !== null && onConflict === 'skip';
  const [retainedKey, unusedKey] = isSkipped ? [previousKey, key] : [key, previousKey];

  await attachMedia(tx, null, [retainedKey], {purpose: 'clip', driverId});
  await tx.run(sql`
    update safety_events set clip_key = ${retainedKey}, clip_url = null, clip_error = null
    where id = ${eventId}`);
  if (unusedKey) await discardClip(tx, unusedKey);
  announceChange(tx, staffAnd(fleetId, [driverId]), 'safety-events', 'connections');
}

/** Streams `source` to disk and attaches it to the event. A failure keeps the previous clip. */
export async function storeClip(
  target: ClipTarget,
  source: AsyncIterable<Buffer>,
  {db, files, clock}: Services,
): Promise<void> {
  const key = randomUUID();
  const media = {key, fleetId: target.fleetId, uploaderId: null, contentType: 'video/mp4'};
  await registerMedia(db, media, clock());
  try {
    await files.write(key, validateClipStream(source));
    await db.transaction(tx => attachClip(tx, target, key));
  } catch (error) {
    await db.transaction(tx => discardClip(tx, key));
    throw error;
  }
}
