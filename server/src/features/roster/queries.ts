import type {RosterEntry} from '@vanside/contract';
import type {Caller} from '../../platform/caller';
import {sql, type Db} from '../../platform/db';

export function readRoster(db: Db, {fleetId}: Caller, date: string) {
  return db.all<RosterEntry>(sql`
    select person.id, person.name, person.role, person.active,
      (select json_build_object(
          'routeCode', route_code, 'station', station, 'shiftStart', to_char(shift_start, 'HH24:MI'),
          'wave', wave, 'vanId', van_id, 'staging', staging, 'isSeen', seen_at is not null)
        from assignments where driver_id = person.id and date = ${date}) as assignment,
      (select json_build_object('id', id, 'openDefects', case when fail_count = 0 then 0 else
          (select count(*) from defects where inspection_id = inspections.id and resolved_at is null) end)
        from inspections where driver_id = person.id and date = ${date}) as inspection,
      (select min(type) from absences
        where driver_id = person.id and ${date} between start_date and end_date) as absence
    from people person
    where person.fleet_id = ${fleetId} and person.deleted_at is null
    order by lower(unaccent(person.name)), person.id`);
}
