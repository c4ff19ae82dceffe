import type {Van} from '@vanside/contract';
import type {FleetScope} from '../../platform/caller';
import {formatInstantColumn, sql, type Db, type Sql} from '../../platform/db';
import {defectFields} from './queries';

const MOST_VANS = 500;

/** A van is known by its inspections. The walk reads only the latest of each, however many it has. */
export function listVans(db: Db, {fleetId}: FleetScope) {
  const latestOfLastVan = (among: Sql) => sql`
    select van_id, odometer, performed_at from inspections
    where fleet_id = ${fleetId} and ${among}
    order by upper(van_id) desc, date desc, performed_at desc limit 1`;

  return db.all<Van>(sql`
    with recursive van as (
      (${latestOfLastVan(sql`upper(van_id) is not null`)})
      union all
      select next.* from van, lateral (${latestOfLastVan(sql`upper(van_id) < upper(van.van_id)`)}) next
    )
    select van.van_id, van.odometer, van.performed_at as inspected_at,
      to_json(array(
        select json_build_object(${defectFields}, 'note', entry.note,
          'reportedAt', ${formatInstantColumn('report.performed_at')})
        from defects defect
        join inspections report on report.id = defect.inspection_id
        join jsonb_to_recordset(report.items) entry(item text, note text) on entry.item = defect.item
        where defect.fleet_id = ${fleetId} and upper(defect.van_id) = upper(van.van_id)
          and coalesce(defect.resolved_at, 'infinity') > van.performed_at
        order by report.performed_at desc, defect.item)) as defects
    from (select * from van order by performed_at desc limit ${MOST_VANS}) van
    order by upper(van.van_id)`);
}
