import {DAY_MS, HOUR_MS, MINUTE_MS} from '@vanside/contract';
import {hashesMatch} from '../../platform/secrets';

export const PIN_LIFETIME_MS = 5 * MINUTE_MS;
const RESEND_WAIT_MS = MINUTE_MS;
const TRIES_PER_CODE = 5;
const UNUSED_CODES_PER_HOUR = 5;
const FAILURES_PER_DAY = 20;
const LOCK_MS = HOUR_MS;

/** What a number may still ask for and guess. It knows nothing of accounts, so it gives none away. */
export interface Allowance {
  code: {hash: string; sentAt: number; triesLeft: number} | null;
  unusedCodesAt: number[];
  failuresAt: number[];
  lockedUntil: number;
}

export const FRESH_ALLOWANCE: Allowance = {
  code: null,
  unusedCodesAt: [],
  failuresAt: [],
  lockedUntil: 0,
};

export type Verdict =
  | {outcome: 'accepted' | 'expired' | 'exhausted'}
  | {outcome: 'wrong'; triesLeft: number}
  | {outcome: 'locked'; until: number};

const within = (spanMs: number, now: number, instants: number[]) =>
  instants.filter(instant => instant > now - spanMs);

export function nextCodeAt({code, unusedCodesAt, lockedUntil}: Allowance): number {
  const oldestCounted = unusedCodesAt.at(-UNUSED_CODES_PER_HOUR);
  return Math.max(
    lockedUntil,
    code ? code.sentAt + RESEND_WAIT_MS : 0,
    oldestCounted ? oldestCounted + HOUR_MS : 0,
  );
}

export function withNewCode(allowance: Allowance, hash: string, now: number): Allowance {
  return {
    ...allowance,
    code: {hash, sentAt: now, triesLeft: TRIES_PER_CODE},
    unusedCodesAt: [...within(HOUR_MS, now, allowance.unusedCodesAt), now],
  };
}

export function judgeGuess(allowance: Allowance, hash: string, now: number): [Verdict, Allowance] {
  const {code, lockedUntil} = allowance;
  if (now < lockedUntil) return [{outcome: 'locked', until: lockedUntil}, allowance];
  if (code?.triesLeft === 0) return [{outcome: 'exhausted'}, allowance];
  if (!code || now >= code.sentAt + PIN_LIFETIME_MS) return [{outcome: 'expired'}, allowance];

  if (hashesMatch(code.hash, hash)) {
    const unusedCodesAt = allowance.unusedCodesAt.filter(sentAt => sentAt !== code.sentAt);
    return [{outcome: 'accepted'}, {...allowance, code: null, unusedCodesAt}];
  }

  const triesLeft = code.triesLeft - 1;
  const failuresAt = [...within(DAY_MS, now, allowance.failuresAt), now];
  const failed = {...allowance, code: {...code, triesLeft}, failuresAt};
  if (failuresAt.length >= FAILURES_PER_DAY) {
    return [
      {outcome: 'locked', until: now + LOCK_MS},
      {...failed, lockedUntil: now + LOCK_MS},
    ];
  }
  return [triesLeft > 0 ? {outcome: 'wrong', triesLeft} : {outcome: 'exhausted'}, failed];
}
