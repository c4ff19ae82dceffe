import DataLoader from 'dataloader';
import type {Caller, Gatekeeper} from '../../platform/caller';
import {sql} from '../../platform/db';
import type {Services} from '../../platform/services';
import {hashToken} from '../../platform/secrets';
import {markPairUsed} from './sessions';

interface TokenHolder extends Caller {
  accessHash: string;
  firstUsedPairId: string | null;
}

export function createSessionChecks({db, clock}: Services): Omit<Gatekeeper, 'linkKey'> {
  async function findHolders(accessHashes: readonly string[]) {
    const now = clock();
    const holders = await db.all<TokenHolder>(sql`
      select pair.access_hash, pair.session_id, session.person_id, person.name, person.role,
        person.fleet_id, fleet.timezone, fleet.camera_integration,
        case when pair.parent_id = session.current_pair_id then pair.id end as first_used_pair_id
      from token_pairs pair
      join sessions session on session.id = pair.session_id
      join people person on person.id = session.person_id
      join fleets fleet on fleet.id = person.fleet_id
      where pair.access_hash = any(${accessHashes}) and pair.access_expires_at > ${now}
        and session.expires_at > ${now} and person.active`);
    for (const {firstUsedPairId} of holders) {
      if (firstUsedPairId) await markPairUsed(db, firstUsedPairId);
    }
    const byHash = new Map(holders.map(holder => [holder.accessHash, holder]));
    return accessHashes.map(accessHash => byHash.get(accessHash));
  }

  // Requests that arrive together share one query. Nothing is cached, so a revocation acts at once.
  const loader = new DataLoader(findHolders, {
    cache: false,
    batchScheduleFn: run => setImmediate(run),
  });

  return {
    person: accessToken => loader.load(hashToken(accessToken)),
    async endedAmong(sessionIds) {
      const ended = await db.all<{id: string}>(sql`
        select asked.id from unnest(${sessionIds}::uuid[]) asked(id)
        where not exists (select from sessions where id = asked.id and expires_at > ${clock()})`);
      return ended.map(({id}) => id);
    },
  };
}
