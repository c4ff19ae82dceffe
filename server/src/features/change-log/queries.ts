import type {
  ChangeAction,
  ChangedField,
  LoggedChange,
  Role,
  RouteQuery,
  routes,
} from '@vanside/contract';
import type {Caller} from '../../platform/caller';
import {empty, selectPage, sql, type Db} from '../../platform/db';
import {announceChange, staffAnd} from '../../platform/live';

/** A signed-in person, a link key or, with neither id, the operator. */
export interface Actor {
  fleetId: string;
  personId?: string;
  keyId?: string;
}

export interface Change {
  action: ChangeAction;
  personId?: string;
  keyId?: string;
  fields?: ChangedField[];
  role?: Role;
}

/** Call it in the transaction that made the changes, once for all of them. */
export async function recordChanges(tx: Db, actor: Actor, changes: Change[], now: Date) {
  if (changes.length === 0) return;
  await tx.run(sql`
    insert into change_log (fleet_id, actor_id, actor_key_id, created_at, action, person_id, key_id, fields, role)
    select ${actor.fleetId}, ${actor.personId}, ${actor.keyId}, ${now},
      action, "personId", "keyId", coalesce(fields, '{}'), role
    from json_to_recordset(${JSON.stringify(changes)})
      as change(action text, "personId" uuid, "keyId" uuid, fields text[], role text)`);
  announceChange(tx, staffAnd(actor.fleetId), 'change-log');
}

export function listChanges(
  db: Db,
  {fleetId}: Caller,
  query: RouteQuery<typeof routes.listChanges>,
) {
  const select = sql`
    select change.id, change.action, change.person_id, change.fields, change.role, change.created_at,
      case when change.actor_id is not null then 'person'
        when change.actor_key_id is not null then 'key' else 'operator' end as actor_kind,
      coalesce((select name from people where id = change.actor_id),
        (select name from link_keys where id = change.actor_key_id)) as actor_name,
      coalesce((select name from people where id = change.person_id),
        (select name from link_keys where id = change.key_id)) as subject_name
    from change_log change
    where change.fleet_id = ${fleetId}
      ${query.personId ? sql`and change.person_id = ${query.personId}` : empty}`;
  return selectPage<LoggedChange>(db, select, query, {by: ['createdAt', 'id']});
}
