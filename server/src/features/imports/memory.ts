import type {ColumnChoice, DateOrder, DriverMatch, ImportKind} from '@vanside/contract';
import {sql, type Db} from '../../platform/db';
import type {KnownDriver} from './drivers';
import type {Upload} from './uploads';
import {headerKey} from './tables';

// What a fleet's staff have taught the importer, so that they are asked only once.

interface Layout {
  columns: ColumnChoice[];
  dateOrder: DateOrder | null;
}

export const fleetDrivers = (db: Db, fleetId: string) =>
  db.all<KnownDriver>(sql`
    select id, name, active, external_id, phone from people
    where fleet_id = ${fleetId} and role = 'Driver' and deleted_at is null`);

export const rememberedMatches = (db: Db, fleetId: string) =>
  db.all<DriverMatch>(sql`select key, driver_id from import_matches where fleet_id = ${fleetId}`);

export async function rememberedLayout(db: Db, fleetId: string, kind: ImportKind): Promise<Layout> {
  const layout = await db.first<Layout>(sql`
    select columns, date_order from import_layouts where fleet_id = ${fleetId} and kind = ${kind}`);
  return layout ?? {columns: [], dateOrder: null};
}

/** The earlier choices that still stand, then the later ones. */
export function withChoices(earlier: ColumnChoice[], later: ColumnChoice[] = []): ColumnChoice[] {
  const replaced = new Set(later.map(({header}) => headerKey(header)));
  return [...earlier.filter(({header}) => !replaced.has(headerKey(header))), ...later];
}

export async function rememberChoices(tx: Db, fleetId: string, {kind, choices}: Upload) {
  const {columns, dateOrder, matches = []} = choices;
  if (columns?.length || dateOrder) {
    const known = await rememberedLayout(tx, fleetId, kind);
    await tx.run(sql`
      insert into import_layouts (fleet_id, kind, columns, date_order)
      values (${fleetId}, ${kind}, ${JSON.stringify(withChoices(known.columns, columns))},
        ${dateOrder ?? known.dateOrder})
      on conflict (fleet_id, kind) do update
      set columns = excluded.columns, date_order = excluded.date_order`);
  }
  if (matches.length > 0) {
    await tx.run(sql`
      insert into import_matches (fleet_id, key, driver_id)
      select driver.fleet_id, match.key, driver.id
      from json_to_recordset(${JSON.stringify(matches)}) as match(key text, "driverId" uuid)
      join people driver on driver.id = match."driverId"
      where driver.fleet_id = ${fleetId} and driver.deleted_at is null
      on conflict (fleet_id, key) do update set driver_id = excluded.driver_id`);
  }
}
