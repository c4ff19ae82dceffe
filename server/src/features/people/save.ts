import {violates, type Db} from '../../platform/db';
import {found, notSignedIn} from '../../platform/errors';
import type {Actor} from '../change-log';
import {loadDeletedAccounts} from './deleted-accounts';
import {followUpReleases, followUpSaves} from './follow-up';
import {planRows, type PersonRow, type PersonSave} from './plan';
import {
  findPeopleNamedBy,
  findStaffEditor,
  holdPeopleNamedBy,
  lockRoster,
  releasePhones,
  writePeople,
} from './queries';
import {feedRefusal, linkKeyRefusal, phoneInUse, staffRefusal} from './refusals';

interface Editor extends Actor {
  /** Set for a roster file or a link batch. `secret` is the server's. */
  feed?: {secret: string};
}

/** What saving these rows would do, one plan for each, without writing anything. */
export async function planPeople(
  db: Db,
  {fleetId, personId, keyId, feed}: Editor,
  rows: PersonRow[],
) {
  // Read afresh: the editor may have lost their role while this request waited its turn.
  const staff = personId ? await findStaffEditor(db, fleetId, personId) : undefined;
  if (personId && !staff) throw notSignedIn();
  const wasDeleted = feed && (await loadDeletedAccounts(db, feed.secret, fleetId));

  return planRows(rows, {
    fleetId,
    known: await findPeopleNamedBy(db, fleetId, rows),
    isFeed: Boolean(feed),
    refusalOf: (before, after) =>
      (keyId ? linkKeyRefusal(before, after) : undefined) ??
      (wasDeleted && feedRefusal(before, after, wasDeleted)) ??
      (staff && staffRefusal(staff, before, after)),
  });
}

/** Saves all but the problem rows, in a fixed number of statements however many there are. */
export async function savePeople(tx: Db, editor: Editor, rows: PersonRow[], now: Date) {
  const {fleetId} = editor;
  await lockRoster(tx, fleetId);
  await holdPeopleNamedBy(tx, fleetId, rows);
  const plans = await planPeople(tx, editor, rows);
  const saves = plans.filter(
    (plan): plan is PersonSave => plan.status === 'new' || plan.status === 'changed',
  );
  if (saves.length === 0) return plans;

  const people = saves.map(({person}) => person);
  const released = await releasePhones(
    tx,
    fleetId,
    people.flatMap(({phone}) => phone ?? []),
  );
  await writePeople(tx, fleetId, people, now).catch((error: unknown) => {
    // Another fleet took the number in the same moment.
    throw violates(error, 'people_phone_key') ? phoneInUse() : error;
  });
  await followUpReleases(tx, released, now);
  await followUpSaves(tx, editor, saves, now);
  return plans;
}

/** A batch of one, whose problem is thrown. */
export async function savePerson(tx: Db, actor: Actor, row: PersonRow, now: Date) {
  const [plan] = await savePeople(tx, actor, [row], now);
  if (plan?.status === 'problem') throw plan.problem;
  return found(plan, 'person').person;
}
