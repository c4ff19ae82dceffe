import {groupBy} from 'es-toolkit';
import type {Db} from '../../platform/db';
import {announceChange, staffAnd} from '../../platform/live';
import {recordChanges, type Actor, type Change} from '../change-log';
import {endSessionsOf} from '../sign-in';
import {emitWebhooks} from '../webhooks';
import type {EditableField, PersonSave} from './plan';
import {clearNotifications, clearPushTokens} from './queries';

function logEntriesOf({status, person, changed}: PersonSave): Change[] {
  const {id: personId, role} = person;
  if (status === 'new') return [{action: 'person.added', personId, role}];

  const entries: Change[] = [];
  const fields = changed.filter(field => field !== 'active');
  if (fields.length > 0) {
    entries.push({
      action: 'person.changed',
      personId,
      fields,
      ...(fields.includes('role') && {role}),
    });
  }
  if (changed.includes('active')) {
    entries.push({action: person.active ? 'person.reactivated' : 'person.deactivated', personId});
  }
  return entries;
}

export async function followUpSaves(tx: Db, actor: Actor, saves: PersonSave[], now: Date) {
  const idsOf = (some: PersonSave[]) => some.map(({person}) => person.id);
  const changing = (...fields: EditableField[]) =>
    saves.filter(({changed}) => fields.some(field => changed.includes(field)));

  const signedOut = idsOf(changing('role', 'phone', 'active'));
  if (signedOut.length > 0) {
    await endSessionsOf(tx, signedOut);
    await clearPushTokens(tx, signedOut);
    // What someone was told as HR is not theirs to read as a dispatcher.
    await clearNotifications(tx, idsOf(changing('role')));
    const deactivated = idsOf(changing('active').filter(({person}) => !person.active));
    await emitWebhooks(
      tx,
      actor.fleetId,
      deactivated.map(personId => ({type: 'person.deactivated', personId, data: {}})),
      now,
    );
  }
  await recordChanges(tx, actor, saves.flatMap(logEntriesOf), now);
  announceChange(tx, staffAnd(actor.fleetId, idsOf(saves)), 'people');
}

/** Logs each release in its former fleet, without identifying the fleet that took the phone. */
export async function recordPhoneReleases(
  tx: Db,
  released: {id: string; fleetId: string}[],
  now: Date,
) {
  const releasedByFleetId = groupBy(released, person => person.fleetId);
  for (const [fleetId, people] of Object.entries(releasedByFleetId)) {
    await recordChanges(
      tx,
      {fleetId},
      people.map(({id}) => ({action: 'person.released', personId: id})),
      now,
    );
    announceChange(tx, staffAnd(fleetId), 'people');
  }
}
