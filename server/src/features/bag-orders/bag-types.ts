import {MOST_BAG_TYPES, type BagType, type BagTypeChange, type NewBagType} from '@vanside/contract';
import type {Caller, FleetScope} from '../../platform/caller';
import {sql, violates, type Db, type Sql} from '../../platform/db';
import {conflict, found} from '../../platform/errors';
import {announceChange, wholeFleet} from '../../platform/live';
import {recordChanges} from '../change-log';

const typeColumns = sql`key, name, description, drawing, retired_at`;

function explainNameClash(error: unknown): never {
  const message = 'Another bag type already has that name.';
  throw violates(error, 'bag_type_name')
    ? conflict('name_taken', message, {fields: {name: message}})
    : error;
}

export function listBagTypes(db: Db, {fleetId}: FleetScope) {
  return db.all<BagType>(sql`
    select ${typeColumns} from bag_types where fleet_id = ${fleetId}
    order by retired_at is not null, position`);
}

async function saveType(tx: Db, caller: Caller, write: Sql, now: Date) {
  const type = await tx
    .first<BagType>(sql`${write} returning ${typeColumns}`)
    .catch(explainNameClash);
  if (!type) return undefined;
  await recordChanges(tx, caller, [{action: 'fleet.changed', fields: ['bagTypes']}], now);
  announceChange(tx, wholeFleet(caller.fleetId), 'bag-types');
  return type;
}

export async function addBagType(tx: Db, caller: Caller, type: NewBagType, now: Date) {
  const insert = sql`
    insert into bag_types (fleet_id, name, description, drawing)
    select ${caller.fleetId}, ${type.name}, ${type.description}, ${type.drawing}
    where (select count(*) from bag_types where fleet_id = ${caller.fleetId}) < ${MOST_BAG_TYPES}`;
  const added = await saveType(tx, caller, insert, now);
  if (added) return added;
  const message = `A fleet can have at most ${MOST_BAG_TYPES} bag types, retired ones included.`;
  throw conflict('too_many_bag_types', message);
}

export async function changeBagType(
  tx: Db,
  caller: Caller,
  key: string,
  {name, description, drawing, retired}: BagTypeChange,
  now: Date,
) {
  const update = sql`
    update bag_types set
      name = coalesce(${name}, name),
      drawing = coalesce(${drawing}, drawing),
      description = ${description === undefined ? sql`description` : description},
      retired_at = case ${retired}::boolean
        when true then coalesce(retired_at, ${now}) when false then null else retired_at end
    where fleet_id = ${caller.fleetId} and key = ${key}`;
  return found(await saveType(tx, caller, update, now), 'bag type');
}
