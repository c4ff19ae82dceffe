import {MOST_BAG_TYPES, type BagType, type BagTypeChange, type NewBagType} from '@vanside/contract';
import type {FleetScope} from '../../platform/caller';
import {sql, violates, type Db} from '../../platform/db';
import {conflict, found} from '../../platform/errors';
import {announceChange, wholeFleet} from '../../platform/live';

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

export async function addBagType(db: Db, {fleetId}: FleetScope, type: NewBagType) {
  const added = await db
    .first<BagType>(
      sql`
      insert into bag_types (fleet_id, name, description, drawing)
      select ${fleetId}, ${type.name}, ${type.description || null}, ${type.drawing}
      where (select count(*) from bag_types where fleet_id = ${fleetId}) < ${MOST_BAG_TYPES}
      returning ${typeColumns}`,
    )
    .catch(explainNameClash);
  if (!added) {
    const message = `A fleet can have at most ${MOST_BAG_TYPES} bag types, retired ones included.`;
    throw conflict('too_many_bag_types', message);
  }
  announceChange(db, wholeFleet(fleetId), 'bag-types');
  return added;
}

export async function changeBagType(
  db: Db,
  {fleetId}: FleetScope,
  key: string,
  {name, description, drawing, retired}: BagTypeChange,
  now: Date,
) {
  const changed = await db
    .first<BagType>(
      sql`
      update bag_types set
        name = coalesce(${name}, name),
        drawing = coalesce(${drawing}, drawing),
        description = ${description === undefined ? sql`description` : description || null},
        retired_at = case ${retired}::boolean
          when true then coalesce(retired_at, ${now}) when false then null else retired_at end
      where fleet_id = ${fleetId} and key = ${key}
      returning ${typeColumns}`,
    )
    .catch(explainNameClash);
  if (changed) announceChange(db, wholeFleet(fleetId), 'bag-types');
  return found(changed, 'bag type');
}
