import {randomUUID} from 'node:crypto';
import {DAY_MS} from '@vanside/contract';
import type {Caller} from '../../platform/caller';
import {sql, type Db, type Sql} from '../../platform/db';
import {enqueue, type Job} from '../../platform/jobs';
import type {Services} from '../../platform/services';
import {preparePhoto} from './photos';
import {registerMedia} from './queries';

const UNATTACHED_LIFETIME_MS = 30 * DAY_MS;

export const thumbnailName = (key: string) => `${key}.thumb`;

export async function storePhoto(
  {fleetId, personId}: Pick<Caller, 'fleetId' | 'personId'>,
  upload: Buffer,
  {db, files, clock}: Services,
): Promise<string> {
  const {contentType, full, thumbnail} = await preparePhoto(upload);
  const key = randomUUID();
  await registerMedia(db, {key, fleetId, uploaderId: personId, contentType}, clock());
  await Promise.all([files.write(key, full), files.write(thumbnailName(key), thumbnail)]);
  return key;
}

export const removeMediaFilesJob: Job<{key: string}> = {
  name: 'remove-media-files',
  async run({key}, {files}) {
    await Promise.all([files.remove(key), files.remove(thumbnailName(key))]);
  },
};

/** Deletes the matching rows of `media` now, and their files once the transaction has committed. */
export async function discardMedia(tx: Db, condition: Sql): Promise<void> {
  const discarded = await tx.all<{key: string}>(
    sql`delete from media where ${condition} returning key`,
  );
  await enqueue(
    tx,
    removeMediaFilesJob,
    discarded.map(payload => ({payload})),
  );
}

export const deleteUnattachedMediaJob: Job<unknown> = {
  name: 'delete-unattached-media',
  schedule: '23 9 * * *',
  run(_payload, {db, clock}) {
    const cutoff = new Date(clock().getTime() - UNATTACHED_LIFETIME_MS);
    return db.transaction(tx => discardMedia(tx, sql`purpose is null and created_at < ${cutoff}`));
  },
};
