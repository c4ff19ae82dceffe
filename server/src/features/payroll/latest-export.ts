import type {Connections, PayPeriod} from '@vanside/contract';
import {sql, type Db} from '../../platform/db';
import {announceChange, staffAnd} from '../../platform/live';
import type {Actor} from '../change-log';

export async function saveLatestExport(db: Db, actor: Actor, {from, to}: PayPeriod, now: Date) {
  await db.run(sql`
    insert into latest_payroll_exports (fleet_id, person_id, link_key_id, from_date, to_date, exported_at)
    values (${actor.fleetId}, ${actor.personId}, ${actor.keyId}, ${from}, ${to}, ${now})
    on conflict (fleet_id) do update set
      person_id = excluded.person_id, link_key_id = excluded.link_key_id,
      from_date = excluded.from_date, to_date = excluded.to_date, exported_at = excluded.exported_at`);
  announceChange(db, staffAnd(actor.fleetId), 'connections');
}

export function findLatestExport(db: Db, fleetId: string) {
  return db.first<Connections['payroll']['lastExport']>(sql`
    select from_date as "from", to_date as "to", exported_at,
      coalesce((select name from people where id = person_id),
        (select name from link_keys where id = link_key_id)) as exported_by
    from latest_payroll_exports where fleet_id = ${fleetId}`);
}
