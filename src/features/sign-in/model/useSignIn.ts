import {SECOND_MS} from '@vanside/contract';
import {useState} from 'react';
import {ApiError} from '@/shared/api';
import {useAuth} from '@/shared/auth';

const REFUSAL = {code: 'refused', message: "We couldn't sign you in. Ask your dispatcher."};

export interface Challenge {
  phone: string;
  /** False when the number has to wait, so that any code sent before is still the one to enter. */
  codeSent: boolean;
  /** By the phone's clock. */
  resendAt: number;
}

/** Sign-in has two steps: the number, and then the code that was texted to it. */
export function useSignIn() {
  const auth = useAuth();
  const [challenge, setChallenge] = useState<Challenge>();
  const [lastPhone, setLastPhone] = useState('');

  async function sendCode(phone: string) {
    const {next, codeSent = true, resendInSeconds = 0} = await auth.requestPin(phone);
    if (next === 'refused') throw new ApiError(403, {error: REFUSAL});
    setLastPhone(phone);
    setChallenge({phone, codeSent, resendAt: Date.now() + resendInSeconds * SECOND_MS});
  }

  return {challenge, lastPhone, sendCode, changeNumber: () => setChallenge(undefined)};
}
