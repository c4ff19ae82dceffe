import {randomInt} from 'node:crypto';
import {MINUTE_MS, PIN_LENGTH, SECOND_MS, countOf} from '@vanside/contract';
import {Refusal} from '../../platform/errors';
import {keyedHash, newToken} from '../../platform/secrets';
import type {Services} from '../../platform/services';
import {PIN_LIFETIME_MS, judgeGuess, nextCodeAt, withNewCode, type Verdict} from './allowance';
import {findActivePerson, hashPhone, saveAllowance, spendRefusal, takeAllowance} from './queries';
import {knownPhoneSession, openSession} from './sessions';

interface Attempt {
  phone: string;
  refreshToken?: string;
}

async function allowanceKey({phone, refreshToken}: Attempt, {db, settings}: Services) {
  const sessionId = refreshToken && (await knownPhoneSession(db, refreshToken, phone));
  return {phoneHash: hashPhone(settings.secret, phone), holder: sessionId ?? ''};
}

// Tied to the person, so that a code dies when its number passes to someone else. With no
// account it is tied to chance, and so matches no guess.
const hashPin = (secret: string, pin: string, personId = newToken()) =>
  keyedHash(secret, 'pin', `${personId} ${pin}`);

/** Runs the same statements for every number. `text` is the SMS to send, if one is due. */
export async function issuePin(attempt: Attempt, address: string, now: Date, services: Services) {
  const {secret} = services.settings;
  const key = await allowanceKey(attempt, services);
  const pin = String(randomInt(10 ** PIN_LENGTH)).padStart(PIN_LENGTH, '0');

  return services.db.transaction(async tx => {
    const person = await findActivePerson(tx, attempt.phone);
    let allowance = await takeAllowance(tx, key, now);
    const codeSent = nextCodeAt(allowance) <= now.getTime();
    if (codeSent) {
      allowance = withNewCode(allowance, hashPin(secret, pin, person?.id), now.getTime());
      await saveAllowance(tx, key, allowance);
    }
    const lifetime = countOf(PIN_LIFETIME_MS / MINUTE_MS, 'minute');
    return {
      isRefused: await spendRefusal(tx, keyedHash(secret, 'address', address), !person, now),
      codeSent,
      resendInSeconds: Math.ceil((nextCodeAt(allowance) - now.getTime()) / SECOND_MS),
      text:
        person && codeSent
          ? `${pin} is your Vanside code. It expires in ${lifetime}. Don't share it.`
          : undefined,
    };
  });
}

function refusalFor(verdict: Verdict, now: Date): Refusal {
  const beside = {attemptsLeft: verdict.outcome === 'wrong' ? verdict.triesLeft : 0};
  const refuse = (status: number, code: string, message: string) =>
    new Refusal(status, code, message, {beside});
  switch (verdict.outcome) {
    case 'wrong':
      return refuse(
        401,
        'wrong_pin',
        `That code isn't right. ${countOf(verdict.triesLeft, 'try', 'tries')} left.`,
      );
    case 'exhausted':
      return refuse(429, 'too_many_tries', 'Too many wrong tries. Request a new code.');
    case 'locked': {
      const wait = countOf(Math.ceil((verdict.until - now.getTime()) / MINUTE_MS), 'minute');
      return refuse(
        429,
        'locked',
        `Too many wrong tries. Wait ${wait}, or ask your dispatcher to unlock your number.`,
      );
    }
    default:
      return refuse(401, 'pin_expired', 'That code has expired. Request a new one.');
  }
}

export async function redeemPin(attempt: Attempt & {pin: string}, now: Date, services: Services) {
  const key = await allowanceKey(attempt, services);
  // A wrong guess must be committed, so its refusal is thrown only after the transaction.
  const result = await services.db.transaction(async tx => {
    const person = await findActivePerson(tx, attempt.phone);
    const guess = hashPin(services.settings.secret, attempt.pin, person?.id);
    const [verdict, allowance] = judgeGuess(
      await takeAllowance(tx, key, now),
      guess,
      now.getTime(),
    );
    await saveAllowance(tx, key, allowance);
    if (!person || verdict.outcome !== 'accepted') return refusalFor(verdict, now);
    return {...(await openSession(tx, person.id, now)), person};
  });
  if (result instanceof Refusal) throw result;
  return result;
}
