import {PIN_LENGTH, SECOND_MS, countOf} from '@vanside/contract';
import {useState} from 'react';
import {ApiError, messageOf} from '@/shared/api';
import {useAuth} from '@/shared/auth';
import {usePhoneTime} from '@/shared/lib';
import type {Challenge} from './useSignIn';

const waitInWords = (seconds: number) =>
  seconds > 60 ? countOf(Math.ceil(seconds / 60), 'minute') : `${seconds} s`;

export function usePinStep(
  {phone, resendAt}: Challenge,
  sendCode: (phone: string) => Promise<void>,
) {
  const auth = useAuth();
  const [pin, setPin] = useState('');
  const [failure, setFailure] = useState<string>();
  const [isChecking, setChecking] = useState(false);
  const secondsToWait = Math.ceil((resendAt - usePhoneTime(SECOND_MS)) / SECOND_MS);

  async function check(digits: string) {
    setFailure(undefined);
    setChecking(true);
    try {
      await auth.signIn(phone, digits);
    } catch (error) {
      setFailure(messageOf(error));
      // A code that the server never judged stays, ready to be sent again.
      if (error instanceof ApiError && error.body.attemptsLeft !== undefined) setPin('');
    }
    setChecking(false);
  }

  /** Takes typed digits, or a whole pasted text, and checks the code once it is complete. */
  function enter(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, PIN_LENGTH);
    if (isChecking || digits === pin) return;
    setPin(digits);
    setFailure(undefined);
    if (digits.length === PIN_LENGTH) void check(digits);
  }

  return {
    pin,
    enter,
    failure,
    isChecking,
    isComplete: pin.length === PIN_LENGTH,
    submit: () => check(pin),
    resendWait: secondsToWait > 0 ? waitInWords(secondsToWait) : undefined,
    resend: () => sendCode(phone).catch((error: unknown) => setFailure(messageOf(error))),
  };
}
