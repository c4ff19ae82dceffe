import type {LinkKey} from '@vanside/contract';
import type {LinkCaller} from '../../platform/caller';
import {sql, type Db} from '../../platform/db';
import {hashToken} from '../../platform/secrets';

export const linkKeyColumns = sql`id, name, scopes, key_suffix, created_at, last_used_at`;

export function findLinkCaller(db: Db, key: string, now: Date) {
  return db.first<LinkCaller>(sql`
    update link_keys set last_used_at = ${now} from fleets fleet
    where key_hash = ${hashToken(key)} and revoked_at is null and fleet.id = fleet_id
    returning link_keys.id as key_id, link_keys.name, scopes, fleet_id, timezone, camera_integration`);
}

export function listLinkKeys(db: Db, fleetId: string) {
  return db.all<LinkKey>(sql`
    select ${linkKeyColumns} from link_keys
    where fleet_id = ${fleetId} and revoked_at is null
    order by created_at desc, id`);
}
