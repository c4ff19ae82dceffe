import type {IssuedDocument, TrailEntry, TrailStep} from '@vanside/contract';
import type {Caller} from '../../platform/caller';
import {sql, type Db} from '../../platform/db';
import {notSignedIn} from '../../platform/errors';
import {announceChange, staffAnd} from '../../platform/live';
import {awaitsSignature} from './queries';

/** Who is taking a step, and when by the server's clock. */
export interface Act {
  caller: Caller;
  now: Date;
}

/** Writes a step into the trail, and has the screens that show the document refresh. */
export async function recordStep(
  tx: Db,
  {caller, now}: Act,
  {id, driverId}: Pick<IssuedDocument, 'id' | 'driverId'>,
  step: TrailStep,
  reason?: string,
) {
  const recorded = await tx.run(sql`
    insert into document_trail (document_id, step, at, reason, actor_id, sign_in_id, signed_in_at)
    select ${id}, ${step}, ${now}, ${reason}, person_id, id, created_at
    from sessions where id = ${caller.sessionId}`);
  if (!recorded) throw notSignedIn();
  announceChange(tx, staffAnd(caller.fleetId, [driverId]), 'documents');
}

/** Answering a document counts as opening it, so that no trail has an answer before a reading. */
export async function recordOpening(tx: Db, act: Act, document: IssuedDocument) {
  const isFirst = await tx.run(sql`
    update documents set opened_at = ${act.now}
    where id = ${document.id} and opened_at is null and ${awaitsSignature}`);
  if (isFirst) await recordStep(tx, act, document, 'opened');
}

export function trailOf(db: Db, documentId: string) {
  return db.all<TrailEntry>(sql`
    select step, at, actor.name as actor_name, sign_in_id, signed_in_at, reason, previous_seal
    from document_trail trail left join people actor on actor.id = actor_id
    where document_id = ${documentId} order by trail.id`);
}
