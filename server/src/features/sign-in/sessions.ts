import {randomUUID} from 'node:crypto';
import {DAY_MS, MINUTE_MS} from '@vanside/contract';
import {sql, type Database, type Db, type Sql} from '../../platform/db';
import {hashToken, newToken} from '../../platform/secrets';

const ACCESS_LIFETIME_MS = 15 * MINUTE_MS;
const SIGN_IN_LIFETIME_MS = 30 * DAY_MS;

async function issuePair(
  db: Db,
  sessionId: string,
  parentId: string | null,
  now: Date,
  id = randomUUID(),
) {
  const tokens = {accessToken: newToken(), refreshToken: newToken()};
  await db.run(sql`
    insert into token_pairs (id, session_id, parent_id, access_hash, refresh_hash, access_expires_at)
    values (${id}, ${sessionId}, ${parentId}, ${hashToken(tokens.accessToken)},
      ${hashToken(tokens.refreshToken)}, ${new Date(now.getTime() + ACCESS_LIFETIME_MS)})`);
  return tokens;
}

export async function openSession(tx: Db, personId: string, now: Date) {
  const [sessionId, pairId] = [randomUUID(), randomUUID()];
  await tx.run(sql`
    with first_time as (
      update people set auth_sub = gen_random_uuid() where id = ${personId} and auth_sub is null)
    insert into sessions (id, person_id, current_pair_id, created_at, expires_at)
    values (${sessionId}, ${personId}, ${pairId}, ${now},
      ${new Date(now.getTime() + SIGN_IN_LIFETIME_MS)})`);
  return issuePair(tx, sessionId, null, now, pairId);
}

async function endSessionsWhere(db: Db, condition: Sql) {
  const ended = await db.all<{id: string; personId: string}>(sql`
    with ended as (delete from sessions where ${condition} returning id, person_id, push_token),
    silenced as (
      update people set push_token = null from ended
      where people.id = ended.person_id and people.push_token = ended.push_token)
    select id, person_id from ended`);
  ended.forEach(({id, personId}) => db.publish({personId, endedSessionId: id}));
}

/** Signs these people out everywhere: tokens stop working, sockets close and push tokens go. */
export const endSessionsOf = (db: Db, personIds: string[]) =>
  endSessionsWhere(db, sql`person_id = any(${personIds})`);

export const endSessionByToken = (db: Db, refreshToken: string) =>
  endSessionsWhere(
    db,
    sql`id = (select session_id from token_pairs where refresh_hash = ${hashToken(refreshToken)})`,
  );

/**
 * A refresh token stays good until a pair issued from it is used, because the reply may have been
 * lost. Showing it after that means two holders, so the sign-in ends.
 */
export function rotateTokens(db: Database, refreshToken: string, now: Date) {
  return db.transaction(async tx => {
    const pair = await tx.first<{id: string; sessionId: string; isReused: boolean}>(sql`
      select pair.id, pair.session_id,
        (session.current_pair_id in (pair.id, pair.parent_id)) is not true as is_reused
      from token_pairs pair
      join sessions session on session.id = pair.session_id
      join people person on person.id = session.person_id
      where pair.refresh_hash = ${hashToken(refreshToken)}
        and session.expires_at > ${now} and person.active
      for no key update of session`);
    if (pair?.isReused) await endSessionByToken(tx, refreshToken);
    if (!pair || pair.isReused) return undefined;
    await markPairUsed(tx, pair.id);
    return issuePair(tx, pair.sessionId, pair.id, now);
  });
}

export async function markPairUsed(db: Db, pairId: string) {
  await db.run(sql`
    update sessions set current_pair_id = pair.id from token_pairs pair
    where pair.id = ${pairId} and sessions.id = pair.session_id
      and sessions.current_pair_id = pair.parent_id`);
}

/** The sign-in, expired or not, through which this phone last held this number's account. */
export async function knownPhoneSession(db: Db, refreshToken: string, phone: string) {
  const session = await db.first<{id: string}>(sql`
    select session.id from token_pairs pair
    join sessions session on session.id = pair.session_id
    join people person on person.id = session.person_id
    where pair.refresh_hash = ${hashToken(refreshToken)} and person.phone = ${phone}
      and session.current_pair_id in (pair.id, pair.parent_id)`);
  return session?.id;
}
