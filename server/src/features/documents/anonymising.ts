import type {IssuedDocument} from '@vanside/contract';
import {sql, type Db} from '../../platform/db';
import {blankerFor} from './blanking';
import {DOCUMENT_FIELDS} from './queries';
import {sealOf} from './seal';
import {trailOf} from './trail';

type SignedDocument = IssuedDocument & {signatureHash: string};

async function anonymise(
  tx: Db,
  document: SignedDocument,
  blank: (text: string) => string,
  now: Date,
) {
  const {id, seal, signatureHash} = document;
  for (const {step, reason} of await trailOf(tx, id)) {
    if (!reason) continue;
    await tx.run(sql`
      update document_trail set reason = ${blank(reason)} where document_id = ${id} and step = ${step}`);
  }
  await tx.run(sql`
    insert into document_trail (document_id, step, at, previous_seal)
    values (${id}, 'anonymised', ${now}, ${seal})`);

  const body = blank(document.body);
  const goals = document.goals && blank(document.goals);
  const comment = document.comment && blank(document.comment);
  // A new seal on a text that had been tampered with would hide the tampering.
  const wasIntact = sealOf(document, signatureHash) === seal;
  const newSeal = wasIntact ? sealOf({...document, body, goals, comment}, signatureHash) : seal;
  await tx.run(sql`
    update documents
    set body = ${body}, goals = ${goals}, comment = ${comment}, seal = ${newSeal}, anonymised_at = ${now}
    where id = ${id}`);
}

/**
 * Removes a person's unsigned documents, and takes their name and phone out of the signed ones.
 * The database allows this only once their row in `people` has its `deleted_at`.
 */
export async function anonymiseDocuments(
  tx: Db,
  person: {id: string; name: string; phone: string | null},
  now: Date,
) {
  await tx.run(sql`delete from documents where driver_id = ${person.id} and status = 'Pending'`);
  const signed = await tx.all<SignedDocument>(sql`
    select ${DOCUMENT_FIELDS}, signature_hash from documents document
    where driver_id = ${person.id} and anonymised_at is null for update`);
  const blank = blankerFor(person);
  for (const document of signed) await anonymise(tx, document, blank, now);
}
