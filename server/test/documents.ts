import {routes, type NewDocument} from '@vanside/contract';
import {sql, type Database, type Sql} from '../src/platform/db';
import type {Client} from './client';
import {drawnSignature} from './pictures';

export function issueWriteUp(
  staff: Client,
  driver: {id: string},
  changes: Partial<NewDocument> = {},
) {
  return staff.call(routes.issueDocument, {
    body: {driverId: driver.id, kind: 'WriteUp', body: 'Late to load-out twice.', ...changes},
  });
}

export async function uploadSignature(person: Client, image?: Buffer) {
  const file = {name: 'signature.png', content: image ?? (await drawnSignature())};
  return (await person.call(routes.uploadMedia, {file})).key;
}

export async function signAs(driver: Client, {id}: {id: string}, comment?: string) {
  const signatureKey = await uploadSignature(driver);
  return driver.call(routes.signDocument, {params: {id}, body: {signatureKey, comment}});
}

/** Changes a row as only the database's owner could, by switching its guard off first. */
export function tamperWithDocuments(db: Database, change: Sql) {
  return db.transaction(async tx => {
    await tx.run(sql`alter table documents disable trigger guard_rows`);
    await tx.run(change);
    await tx.run(sql`alter table documents enable trigger guard_rows`);
  });
}
