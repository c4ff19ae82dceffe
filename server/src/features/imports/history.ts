import type {ImportKind, ImportProblem, ImportRecord, ImportRow} from '@vanside/contract';
import {empty, selectPage, sql, type Db, type PageQuery} from '../../platform/db';
import {announceChange, staffAnd} from '../../platform/live';
import type {ImportContext} from './importer';
import {countRows} from './judging';

const PROBLEMS_KEPT = 100;

const selectRecords = (fleetId: string) => sql`
  select import.id, import.kind, import.file_name, import.applied_at, import.counts,
    coalesce(
      (select name from people where id = import.person_id),
      (select name from link_keys where id = import.link_key_id),
      'Linked system') as applied_by
  from imports import where import.fleet_id = ${fleetId}`;

export const findRecord = (db: Db, fleetId: string, id: string) =>
  db.first<ImportRecord>(sql`${selectRecords(fleetId)} and import.id = ${id}`);

export const listRecords = (db: Db, fleetId: string, query: PageQuery & {kind?: ImportKind}) =>
  selectPage<ImportRecord>(
    db,
    sql`${selectRecords(fleetId)} ${query.kind ? sql`and import.kind = ${query.kind}` : empty}`,
    query,
    {by: ['appliedAt', 'id']},
  );

export const listProblems = (db: Db, fleetId: string, importId: string, query: PageQuery) =>
  selectPage<ImportProblem>(
    db,
    sql`
      select position, "row", title, problem from import_problems
      where import_id = ${importId} and fleet_id = ${fleetId}`,
    query,
    {by: ['position'], direction: 'asc'},
  );

export async function recordImport(
  {db, caller, fileName, now}: ImportContext,
  {id, kind, rows}: {id: string; kind: ImportKind; rows: ImportRow[]},
) {
  const [personId, keyId] = 'personId' in caller ? [caller.personId, null] : [null, caller.keyId];
  const problems = rows
    .filter(({status}) => status === 'problem')
    .slice(0, PROBLEMS_KEPT)
    .map(({row, title, problem, values}, position) => ({
      position,
      row,
      title,
      problem,
      driverId: values.driverId,
    }));
  await db.run(sql`
    with import as (
      insert into imports (id, fleet_id, kind, file_name, person_id, link_key_id, counts, applied_at)
      values (${id}, ${caller.fleetId}, ${kind}, ${fileName}, ${personId}, ${keyId},
        ${JSON.stringify(countRows(rows))}, ${now})
      returning id, fleet_id)
    insert into import_problems (import_id, fleet_id, position, "row", title, problem, driver_id)
    select import.*, kept.* from import, json_to_recordset(${JSON.stringify(problems)})
      as kept(position integer, "row" integer, title text, problem text, "driverId" uuid)`);
  announceChange(db, staffAnd(caller.fleetId), 'connections');
}
