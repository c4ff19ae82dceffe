import {sql, type Db} from '../platform/db';
import {conflict, found} from '../platform/errors';

interface NewFleet {
  name: string;
  timezone: string;
  cameraIntegration: boolean;
  dispatchPhone?: string;
}

export function insertFleet(db: Db, fleet: NewFleet) {
  return db.one<{id: string; name: string}>(sql`
    insert into fleets (name, timezone, camera_integration, dispatch_phone)
    values (${fleet.name}, ${fleet.timezone}, ${fleet.cameraIntegration}, ${fleet.dispatchPhone})
    returning id, name`);
}

export function listFleets(db: Db) {
  return db.all<object>(sql`
    select fleet.id, fleet.name, timezone, camera_integration as cameras,
      count(*) filter (where role = 'Driver') as drivers,
      count(*) filter (where role <> 'Driver') as staff
    from fleets fleet left join people on fleet_id = fleet.id and active
    group by fleet.id order by fleet.name`);
}

export async function requireFleet(db: Db, idOrName: string) {
  const [fleet, duplicate] = await db.all<{id: string; name: string}>(sql`
    select id, name from fleets where lower(${idOrName}) in (id::text, lower(name))`);
  if (duplicate) throw conflict('ambiguous', 'Several fleets have that name. Give the id instead.');
  return found(fleet, 'fleet');
}

export async function setCameraIntegration(db: Db, fleetId: string, isEnabled: boolean) {
  await db.run(sql`update fleets set camera_integration = ${isEnabled} where id = ${fleetId}`);
}

export async function requirePersonByPhone(db: Db, phone: string) {
  const person = await db.first<{id: string; fleetId: string; name: string}>(sql`
    select id, fleet_id, name from people where phone = ${phone}`);
  return found(person, 'number on any roster');
}

/** A name also finds a leaver whose phone has been released to another fleet. */
export async function requireFleetMember(db: Db, fleetId: string, nameOrPhone: string) {
  const [person, duplicate] = await db.all<{id: string; name: string}>(sql`
    select id, name from people
    where fleet_id = ${fleetId} and deleted_at is null and lower(${nameOrPhone}) in (phone, lower(name))`);
  if (duplicate)
    throw conflict(
      'ambiguous',
      'Several people have that name. Give the number, or rename one first.',
    );
  return found(person, 'person in that fleet');
}
