import {HOUR_MS, type Role} from '@vanside/contract';
import {acquireLock, sql, type Db} from '../../platform/db';
import {keyedHash} from '../../platform/secrets';
import {FRESH_ALLOWANCE, type Allowance} from './allowance';

const REFUSALS_PER_ADDRESS = 20;
const REFUSALS_PER_SERVER = 200;

export interface AllowanceKey {
  phoneHash: string;
  holder: string;
}

export const hashPhone = (secret: string, phone: string) => keyedHash(secret, 'sign-in', phone);

/** Holds the person's row, so that a deactivation comes wholly before the sign-in or after it. */
export function findActivePerson(tx: Db, phone: string) {
  return tx.first<{id: string; role: Role; fleetId: string}>(sql`
    select id, role, fleet_id from people where phone = ${phone} and active for no key update`);
}

/** Holds the allowance until the transaction ends, so that guesses made at once are all counted. */
export async function takeAllowance(tx: Db, {phoneHash, holder}: AllowanceKey, now: Date) {
  const {state} = await tx.one<{state: Allowance}>(sql`
    insert into pin_allowances (phone_hash, holder, state, touched_at)
    values (${phoneHash}, ${holder}, ${FRESH_ALLOWANCE}, ${now})
    on conflict (phone_hash, holder) do update set touched_at = excluded.touched_at
    returning state`);
  return state;
}

export async function saveAllowance(tx: Db, {phoneHash, holder}: AllowanceKey, state: Allowance) {
  await tx.run(sql`
    update pin_allowances set state = ${state} where phone_hash = ${phoneHash} and holder = ${holder}`);
}

/** When the number's lock ends, or null if it has none. */
export async function signInLockedUntil(db: Db, secret: string, phone: string, now: Date) {
  const {until} = await db.one<{until: number | null}>(sql`
    select max((state ->> 'lockedUntil')::bigint) as until
    from pin_allowances where phone_hash = ${hashPhone(secret, phone)}`);
  return until && until > now.getTime() ? new Date(until).toISOString() : null;
}

export async function clearSignInLock(db: Db, secret: string, phone: string) {
  await db.run(sql`delete from pin_allowances where phone_hash = ${hashPhone(secret, phone)}`);
}

/** Whether this address may be told that a number is unknown. Unrationed, that would list a roster. */
export async function spendRefusal(tx: Db, addressHash: string, isUnknown: boolean, now: Date) {
  await acquireLock(tx, 'sign-in-refusals');
  const spent = await tx.run(sql`
    insert into sign_in_refusals (address_hash, refused_at)
    select ${addressHash}, ${now}
    from sign_in_refusals where refused_at > ${new Date(now.getTime() - HOUR_MS)}
    having ${isUnknown}
      and count(*) < ${REFUSALS_PER_SERVER}
      and count(*) filter (where address_hash = ${addressHash}) < ${REFUSALS_PER_ADDRESS}`);
  return spent > 0;
}
