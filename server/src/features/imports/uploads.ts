import {HOUR_MS, type ImportKind, type ImportRevision} from '@vanside/contract';
import {sql, type Db} from '../../platform/db';

// A file is full of names, so it is kept only as long as someone could be looking at its preview.
const KEPT_MS = 2 * HOUR_MS;

/** A file that waits to be applied, with all that staff have said about it. */
export interface Upload {
  id: string;
  kind: ImportKind;
  fileName: string;
  content: Buffer;
  choices: ImportRevision;
}

export const insertUpload = (db: Db, fleetId: string, upload: Upload, now: Date) =>
  db.run(sql`
    insert into import_uploads (id, fleet_id, kind, file_name, content, choices, expires_at)
    values (${upload.id}, ${fleetId}, ${upload.kind}, ${upload.fileName}, ${upload.content},
      ${JSON.stringify(upload.choices)}, ${new Date(now.getTime() + KEPT_MS)})`);

export const lockUpload = (tx: Db, fleetId: string, id: string, now: Date) =>
  tx.first<Upload>(sql`
    select id, kind, file_name, content, choices from import_uploads
    where id = ${id} and fleet_id = ${fleetId} and expires_at > ${now} for update`);

export const saveChoices = (tx: Db, {id, choices}: Upload) =>
  tx.run(sql`update import_uploads set choices = ${JSON.stringify(choices)} where id = ${id}`);

export const deleteUpload = (tx: Db, id: string) =>
  tx.run(sql`delete from import_uploads where id = ${id}`);
