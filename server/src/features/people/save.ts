import {violates, type Db} from '../../platform/db';
import {found, notSignedIn} from '../../platform/errors';
import type {Actor} from '../change-log';
import {loadDeletedAccounts} from './deleted-accounts';
import {recordPhoneReleases, followUpSaves} from './follow-up';
import {planRows, type PersonRow, type PersonSave} from './plan';
import {
  findPeopleByKeys,
  findStaffEditor,
  lockPeopleByKeys,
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
    known: await findPeopleByKeys(db, fleetId, rows),
    isFeed: Boolean(feed),
    refusalOf: (before, after) =>
      (keyId ? linkKeyRefusal(before, after) : undefined) ??
      (wasDeleted && feedRefusal(before, after, wasDeleted)) ??
      (staff && staffRefusal(staff, before, after)),
  });
}

/** Call it before `planPeople`, in a transaction that will write the plans. */
export async function lockPeople(tx: Db, fleetId: string, rows: PersonRow[]) {
  await lockRoster(tx, fleetId);
  await lockPeopleByKeys(tx, fleetId, rows);
}

/** Writes the plans that change something, in a constant number of statements. */
export async function writePersonSaves(tx: Db, actor: Actor, plans: PersonSave[], now: Date) {
  const saves = plans.filter(({status}) => status !== 'unchanged');
  if (saves.length === 0) return;

  const people = saves.map(({person}) => person);
  const phones = people.flatMap(({phone}) => phone ?? []);
  const released = await releasePhones(tx, actor.fleetId, phones);
  await writePeople(tx, actor.fleetId, people, now).catch((error: unknown) => {
    // A concurrent transaction of another fleet inserted the same phone.
    throw violates(error, 'people_phone_key') ? phoneInUse() : error;
  });
  await recordPhoneReleases(tx, released, now);
  await followUpSaves(tx, actor, saves, now);
}

/** Saves one row, and throws its problem if it has one. */
export async function savePerson(tx: Db, actor: Actor, row: PersonRow, now: Date) {
  await lockPeople(tx, actor.fleetId, [row]);
  const [plan] = await planPeople(tx, actor, [row]);
  if (plan?.status === 'problem') throw plan.problem;
  const save = found(plan, 'person');
  await writePersonSaves(tx, actor, [save], now);
  return save.person;
}
