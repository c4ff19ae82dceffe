import {act, renderHook} from '@testing-library/react-native';
import {routes} from '@vanside/contract';
import type {ReactNode} from 'react';
import {AuthContext} from '@/shared/auth';
import {refusal} from '../../../../test/scripted-server';
import {startAuth} from '../../../../test/sessions';
import {createTestPhone} from '../../../../test/test-phone';
import {usePinStep} from './usePinStep';
import {useSignIn} from './useSignIn';

async function reachPinStep(resendInSeconds: number) {
  jest.useFakeTimers();
  const phone = createTestPhone({signedIn: false});
  phone.server.answer(routes.requestPin, {next: 'pin', codeSent: true, resendInSeconds});
  const auth = await startAuth(phone);
  const wrapper = ({children}: {children: ReactNode}) => (
    <AuthContext value={auth}>{children}</AuthContext>
  );

  const signIn = renderHook(useSignIn, {wrapper}).result;
  await act(() => signIn.current.sendCode('+12065550142'));
  const {challenge, sendCode} = signIn.current;
  if (!challenge) throw new Error('No code was sent.');
  return {...phone, step: renderHook(() => usePinStep(challenge, sendCode), {wrapper}).result};
}

it('offers a new code only after the wait that the server named', async () => {
  const {step} = await reachPinStep(150);
  const waitAfter = (seconds: number) => {
    act(() => jest.advanceTimersByTime(seconds * 1_000));
    return step.current.resendWait;
  };
  expect([0, 90, 59, 1].map(waitAfter)).toEqual(['3 minutes', '60 s', '1 s', undefined]);
});

it('keeps a code that could not be sent, and clears one that was wrong', async () => {
  const {step, server} = await reachPinStep(60);
  server.setOnline(false);
  await act(async () => step.current.enter('123 456'));
  expect(step.current).toMatchObject({
    pin: '123456',
    failure: expect.stringContaining('connection'),
  });

  server.setOnline(true);
  server.answer(routes.verifyPin, refusal(401, '4 tries left.', {attemptsLeft: 4}));
  await act(() => step.current.submit());
  expect(step.current).toMatchObject({pin: '', failure: '4 tries left.'});
});
