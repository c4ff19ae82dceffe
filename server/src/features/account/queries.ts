import type {Me, PreferencesChange} from '@vanside/contract';
import type {Caller} from '../../platform/caller';
import {acquireLock, sql, type Db} from '../../platform/db';
import {notSignedIn} from '../../platform/errors';
import {offsetsAround} from '../../platform/fleet-time';

export async function readMe(db: Db, caller: Caller, now: Date): Promise<Me> {
  const me = await db.one<Omit<Me, 'clock'>>(sql`
    select person.id, person.fleet_id, person.name, person.phone, person.role,
      person.auth_sub, person.active, person.deleted_at, person.push_token,
      person.notify_route, person.notify_safety, person.notify_hr as "notifyHR",
      json_build_object(
        'id', fleet.id, 'name', fleet.name, 'timezone', fleet.timezone,
        'cameraIntegration', fleet.camera_integration,
        'dispatchPhone', fleet.dispatch_phone, 'payrollUrl', fleet.payroll_url) as fleet
    from people person join fleets fleet on fleet.id = person.fleet_id
    where person.id = ${caller.personId}`);
  return {...me, clock: {now: now.toISOString(), offsets: offsetsAround(caller.timezone, now)}};
}

export async function saveToggles(db: Db, {personId}: Caller, change: PreferencesChange) {
  await db.run(sql`
    update people set
      notify_route = coalesce(${change.notifyRoute}, notify_route),
      notify_safety = coalesce(${change.notifySafety}, notify_safety),
      notify_hr = coalesce(${change.notifyHR}, notify_hr)
    where id = ${personId}`);
}

/** A token is one phone, so registering it takes it from whoever had that phone before. */
export async function savePushToken(tx: Db, {personId, sessionId}: Caller, token: string | null) {
  if (token) await acquireLock(tx, 'push-token', token);
  await tx.run(sql`update people set push_token = null where push_token = ${token}`);
  await tx.run(sql`update people set push_token = ${token} where id = ${personId}`);
  const isStillSignedIn = await tx.run(
    sql`update sessions set push_token = ${token} where id = ${sessionId}`,
  );
  if (!isStillSignedIn) throw notSignedIn();
}
