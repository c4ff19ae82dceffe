import {
  LINK_SCOPES,
  MAX_ACTIVE_LINK_KEYS,
  type CreatedLinkKey,
  type LinkKey,
  type NewLinkKey,
} from '@vanside/contract';
import {sql, type Db} from '../../platform/db';
import {conflict, found} from '../../platform/errors';
import {announceChange, staffAnd} from '../../platform/live';
import {hashToken, newToken} from '../../platform/secrets';
import {recordChanges, type Actor} from '../change-log';
import {linkKeyColumns, listLinkKeys} from './queries';

// A fixed prefix lets secret scanners recognize a leaked key.
const KEY_PREFIX = 'vsk_';
const KEY_SUFFIX_LENGTH = 4;

export async function createLinkKey(
  tx: Db,
  actor: Actor,
  {name, scopes}: NewLinkKey,
  now: Date,
): Promise<CreatedLinkKey> {
  const activeKeys = await listLinkKeys(tx, actor.fleetId);
  if (activeKeys.length >= MAX_ACTIVE_LINK_KEYS) {
    const message = `A fleet can have at most ${MAX_ACTIVE_LINK_KEYS} keys. Revoke one first.`;
    throw conflict('too_many_keys', message);
  }

  const key = `${KEY_PREFIX}${newToken()}`;
  const uniqueScopes = LINK_SCOPES.filter(scope => scopes.includes(scope));
  const linkKey = await tx.one<LinkKey>(sql`
    insert into link_keys (fleet_id, name, key_hash, key_suffix, scopes, created_at)
    values (${actor.fleetId}, ${name}, ${hashToken(key)}, ${key.slice(-KEY_SUFFIX_LENGTH)},
      ${uniqueScopes}, ${now})
    returning ${linkKeyColumns}`);
  await recordChanges(tx, actor, [{action: 'key.created', keyId: linkKey.id}], now);
  announceChange(tx, staffAnd(actor.fleetId), 'connections');
  return {...linkKey, key};
}

/** Idempotent: revoking a revoked key changes and logs nothing. */
export async function revokeLinkKey(tx: Db, actor: Actor, keyId: string, now: Date) {
  const linkKey = await tx.first<{revokedAt: string | null}>(sql`
    select revoked_at from link_keys
    where id = ${keyId} and fleet_id = ${actor.fleetId} for no key update`);
  if (found(linkKey, 'key').revokedAt) return;

  await tx.run(sql`update link_keys set revoked_at = ${now} where id = ${keyId}`);
  await recordChanges(tx, actor, [{action: 'key.revoked', keyId}], now);
  announceChange(tx, staffAnd(actor.fleetId), 'connections');
}
