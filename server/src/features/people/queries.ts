import type {Person, RouteQuery, StaffEditor, routes} from '@vanside/contract';
import type {Caller} from '../../platform/caller';
import {acquireLock, selectPage, sql, type Db, type Sql} from '../../platform/db';
import {found, notFound} from '../../platform/errors';

const personColumns = sql`
  id, fleet_id, auth_sub, name, phone, role, active, external_id, payroll_id,
  notify_route, notify_safety, notify_hr as "notifyHR", deleted_at`;

export function listPeople(db: Db, {fleetId}: Caller, query: RouteQuery<typeof routes.listPeople>) {
  const select = sql`
    select ${personColumns}, created_at from people
    where fleet_id = ${fleetId} and deleted_at is null
      and role = coalesce(${query.role}, role) and active = coalesce(${query.active}, active)`;
  return selectPage<Person & {createdAt: string}>(db, select, query, {by: ['createdAt', 'id']});
}

export function listDriverNames(db: Db, {fleetId}: Caller) {
  return db.all<Pick<Person, 'id' | 'name' | 'active' | 'externalId'>>(sql`
    select id, name, active, external_id from people
    where fleet_id = ${fleetId} and role = 'Driver' and deleted_at is null
    order by not active, lower(unaccent(name)), id`);
}

function findPerson(db: Db, {fleetId}: Caller, id: string) {
  return db.first<Person>(sql`
    select ${personColumns} from people
    where id = ${id} and fleet_id = ${fleetId} and deleted_at is null`);
}

export async function requirePerson(db: Db, caller: Caller, id: string) {
  return found(await findPerson(db, caller, id), 'person');
}

/** Unlike `requirePerson`, it treats a staff member as not found. */
export async function requireDriver(db: Db, caller: Caller, id: string) {
  const person = await findPerson(db, caller, id);
  if (person?.role !== 'Driver') throw notFound('driver');
  return person;
}

/** Serializes a fleet's changes to people and routes, so that each is validated against the last. */
export const lockRoster = (tx: Db, fleetId: string) => acquireLock(tx, 'roster', fleetId);

/**
 * A subquery for the fleet's `HRStanding`. Everyone who was ever HR counts, or removing them would
 * give dispatchers their authority. Deletion clears `auth_sub`, so it counts as having signed in.
 */
export const selectHrStanding = (fleetId: string) => sql`(
  select case
    when bool_or(auth_sub is not null or deleted_at is not null) then 'signed-in'
    when count(*) > 0 then 'added'
    else 'none' end
  from people
  where fleet_id = ${fleetId} and (role = 'HR'
    or id in (select person_id from change_log where fleet_id = ${fleetId} and role = 'HR')))`;

export function findStaffEditor(db: Db, fleetId: string, personId: string) {
  return db.first<StaffEditor>(sql`
    select id, role, ${selectHrStanding(fleetId)} as hr_standing
    from people where id = ${personId} and active and role <> 'Driver'`);
}

interface PersonKeys {
  id?: string;
  phone?: string;
  externalId?: string | null;
}

/** The fleet's people with these ids, and whoever holds these numbers in any fleet. */
function buildKeyMatchClauses(fleetId: string, rows: PersonKeys[]): Sql {
  const every = (key: keyof PersonKeys) => rows.flatMap(row => row[key] ?? []);
  return sql`
    from people where deleted_at is null and id in (
      select id from people where fleet_id = ${fleetId} and id in (select unnest(${every('id')}::uuid[]))
      union select id from people where fleet_id = ${fleetId} and external_id in (select unnest(${every('externalId')}::text[]))
      union select id from people where phone in (select unnest(${every('phone')}::text[])))`;
}

export const findPeopleByKeys = (db: Db, fleetId: string, rows: PersonKeys[]) =>
  db.all<Person>(sql`select ${personColumns} ${buildKeyMatchClauses(fleetId, rows)}`);

/** Keeps a first sign-in or an account deletion from slipping between the check and the write. */
export async function lockPeopleByKeys(tx: Db, fleetId: string, rows: PersonKeys[]) {
  await tx.run(sql`select ${buildKeyMatchClauses(fleetId, rows)} order by id for no key update`);
}

/** Takes these numbers from inactive people of other fleets, so that a driver can change employer. */
export function releasePhones(tx: Db, fleetId: string, phones: string[]) {
  return tx.all<{id: string; fleetId: string}>(sql`
    update people set phone = null
    where phone = any(${phones}) and not active and fleet_id <> ${fleetId}
    returning id, fleet_id`);
}

export async function writePeople(tx: Db, fleetId: string, people: Person[], now: Date) {
  await tx.run(sql`
    with saved as (
      select * from json_to_recordset(${JSON.stringify(people)}) as person(
        id uuid, name text, phone text, role text, active boolean, "externalId" text, "payrollId" text)),
    changed as (
      update people set name = saved.name, phone = saved.phone, role = saved.role,
        active = saved.active, external_id = saved."externalId", payroll_id = saved."payrollId"
      from saved where people.id = saved.id and people.fleet_id = ${fleetId}
      returning people.id)
    insert into people (id, name, phone, role, active, external_id, payroll_id, fleet_id, created_at)
    select saved.*, ${fleetId}, ${now} from saved where id not in (select id from changed)`);
}

export async function clearPushTokens(tx: Db, personIds: string[]) {
  await tx.run(sql`update people set push_token = null where id = any(${personIds})`);
}

export async function clearNotifications(tx: Db, personIds: string[]) {
  await tx.run(sql`delete from notifications where person_id = any(${personIds})`);
}
