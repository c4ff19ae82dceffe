import type {RosterEntry} from '@vanside/contract';
import type {Caller} from '../../platform/caller';
import {formatTimeColumn, sql, type Db} from '../../platform/db';

export function readRoster(db: Db, {fleetId}: Caller, date: string) {
  return db.all<RosterEntry>(sql`
    select person.id, person.name, person.role, person.active,
      (select json_build_object(
          'routeCode', route_code, 'station', station, 'shiftStart', ${formatTimeColumn('shift_start')},
          'wave', wave, 'vanId', van_id, 'staging', staging, 'isSeen', seen_at is not null)
        from assignments where driver_id = person.id and date = ${date}) as assignment,
      (select json_build_object('id', id, 'openDefects',
          (select count(*) from defects where inspection_id = inspections.id and resolved_at is null))
        from inspections where driver_id = person.id and date = ${date}) as inspection,
      away.type as absence
    from people person
    left join (
      select driver_id, min(type) as type from absences
      where fleet_id = ${fleetId} and ${date} between start_date and end_date
      group by driver_id) away on away.driver_id = person.id
    where person.fleet_id = ${fleetId} and person.deleted_at is null
    order by lower(unaccent(person.name)), person.id`);
}
