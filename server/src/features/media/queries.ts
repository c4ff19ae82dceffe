import type {Caller} from '../../platform/caller';
import {sql, type Db} from '../../platform/db';
import {Refusal} from '../../platform/errors';

export type MediaPurpose = 'inspection' | 'dispatch-thread' | 'hr-thread' | 'signature' | 'clip';

/** The kind of record that a file belongs to, and whose it is. */
export interface Attachment {
  purpose: MediaPurpose;
  driverId: string;
}

export interface Media {
  key: string;
  fleetId: string;
  uploaderId: string | null;
  contentType: string;
  purpose: MediaPurpose | null;
  driverId: string | null;
}

export function findMedia(db: Db, key: string) {
  return db.first<Media>(sql`
    select key, fleet_id, uploader_id, content_type, purpose, driver_id from media where key = ${key}`);
}

/** A file is for those who may read its record and, until it has one, for its uploader alone. */
export function mayRead(caller: Caller, media: Media): boolean {
  if (media.fleetId !== caller.fleetId) return false;
  if (!media.purpose) return media.uploaderId === caller.personId;
  if (media.purpose === 'clip' && !caller.cameraIntegration) return false;
  if (caller.role === 'Driver') return media.driverId === caller.personId;
  return media.purpose !== 'hr-thread' || caller.role === 'HR';
}

/** Recorded before its file is written, so that the clean-up knows of every file on disk. */
export async function registerMedia(db: Db, media: Omit<Media, keyof Attachment>, now: Date) {
  await db.run(sql`
    insert into media (key, fleet_id, uploader_id, content_type, created_at)
    values (${media.key}, ${media.fleetId}, ${media.uploaderId}, ${media.contentType}, ${now})`);
}

/** Ties uploads to a record. Only their uploader may, and never to a second set of readers. */
export async function attachMedia(
  tx: Db,
  uploaderId: string | null,
  keys: string[],
  {purpose, driverId}: Attachment,
) {
  if (keys.length === 0) return;
  const attached = await tx.run(sql`
    update media set purpose = ${purpose}, driver_id = ${driverId}
    where key = any(${keys}) and uploader_id is not distinct from ${uploaderId}
      and (purpose is null or purpose = ${purpose} and driver_id = ${driverId})`);
  if (attached < new Set(keys).size) {
    throw new Refusal(
      400,
      'unknown_media',
      "That picture isn't one you uploaded for this. Add it again.",
    );
  }
}
