import type {Inspection, InspectionsQuery} from '@vanside/contract';
import {inScope, type Caller} from '../../platform/caller';
import {empty, formatInstantColumn, selectPage, sql, type Db, type Sql} from '../../platform/db';

/** The arguments of `json_build_object` for a `defect`. */
export const defectFields = sql`
  'id', defect.id, 'item', defect.item, 'resolution', defect.resolution,
  'resolutionNote', defect.resolution_note,
  'resolvedAt', ${formatInstantColumn('defect.resolved_at')},
  'resolverName', (select name from people where id = defect.resolver_id)`;

const repeatsOfDefect = sql`
  select count(*) from defects other
  where other.fleet_id = defect.fleet_id and upper(other.van_id) = upper(defect.van_id)
    and other.item = defect.item and other.id <> defect.id and other.resolved_at is null`;

export const inspectionColumns = sql`
  inspection.id, inspection.client_id, inspection.driver_id, inspection.date, inspection.van_id,
  inspection.odometer, inspection.items, inspection.has_open_defects, inspection.location,
  inspection.performed_at, inspection.created_at,
  inspection.created_at > inspection.performed_at + interval '30 minutes' as arrived_late,
  (select name from people where id = inspection.driver_id) as driver_name,
  to_json(array(
    select json_build_object(${defectFields}, 'repeats', (${repeatsOfDefect}))
    from defects defect
    where inspection.fail_count > 0 and defect.inspection_id = inspection.id
    order by defect.item)) as defects`;

function selectInspections(
  caller: Caller,
  {driverId, vanId, date}: Partial<InspectionsQuery> = {},
) {
  return sql`
    select ${inspectionColumns} from inspections inspection
    where ${inScope(caller, 'inspection', driverId)}
      ${vanId ? sql`and upper(inspection.van_id) = upper(${vanId})` : empty}
      ${date ? sql`and inspection.date = ${date}` : empty}`;
}

export function findInspection(db: Db, caller: Caller, condition: Sql) {
  return db.first<Inspection>(sql`${selectInspections(caller)} and ${condition}`);
}

export function listInspections(db: Db, caller: Caller, query: InspectionsQuery) {
  return selectPage<Inspection>(db, selectInspections(caller, query), query, {
    by: ['date', 'performedAt', 'id'],
  });
}

export function listFailed(db: Db, caller: Caller, query: InspectionsQuery) {
  const failed = sql`${selectInspections(caller, query)} and inspection.fail_count > 0`;
  return selectPage<Inspection>(db, failed, query, {by: ['hasOpenDefects', 'performedAt', 'id']});
}

export function countFailed(db: Db, caller: Caller) {
  return db.one<{open: number}>(sql`
    select count(*) as open from inspections inspection
    where ${inScope(caller, 'inspection')} and fail_count > 0 and has_open_defects`);
}
