import type {IssuedDocument} from '@vanside/contract';
import {sql, type Db} from '../../platform/db';
import {documentColumns} from './queries';
import {sealOf} from './seal';
import {trailOf} from './trail';

type Redactor = (text: string) => string;
type SignedDocument = IssuedDocument & {signatureHash: string};

async function anonymiseDocument(tx: Db, document: SignedDocument, redact: Redactor, now: Date) {
  const {id, seal, signatureHash} = document;
  for (const {step, reason} of await trailOf(tx, id)) {
    if (!reason) continue;
    await tx.run(sql`
      update document_trail set reason = ${redact(reason)} where document_id = ${id} and step = ${step}`);
  }
  await tx.run(sql`
    insert into document_trail (document_id, step, at, previous_seal)
    values (${id}, 'anonymised', ${now}, ${seal})`);

  const body = redact(document.body);
  const goals = document.goals && redact(document.goals);
  const comment = document.comment && redact(document.comment);
  // A new seal on a text that had been tampered with would hide the tampering.
  const wasIntact = sealOf(document, signatureHash) === seal;
  const newSeal = wasIntact ? sealOf({...document, body, goals, comment}, signatureHash) : seal;
  await tx.run(sql`
    update documents
    set body = ${body}, goals = ${goals}, comment = ${comment}, seal = ${newSeal}, anonymised_at = ${now}
    where id = ${id}`);
}

/**
 * Deletes a driver's unsigned documents and redacts the signed ones.
 * The trigger on `documents` allows this only after `people.deleted_at` is set.
 */
export async function anonymiseDocuments(tx: Db, driverId: string, redact: Redactor, now: Date) {
  await tx.run(sql`delete from documents where driver_id = ${driverId} and status = 'Pending'`);
  const signedDocuments = await tx.all<SignedDocument>(sql`
    select ${documentColumns}, signature_hash from documents document
    where driver_id = ${driverId} and anonymised_at is null for update`);
  for (const document of signedDocuments) await anonymiseDocument(tx, document, redact, now);
}
