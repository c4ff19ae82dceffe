import {act} from '@testing-library/react-native';
import {SECOND_MS} from '@vanside/contract';
import type {PermissionState} from '@/shared/device';
import {renderHookInSession} from '../../../../test/render-hook-in-session';
import {answerMe} from '../../../../test/sessions';
import {createTestPhone, type TestPhone} from '../../../../test/test-phone';
import {usePermissionPrompt} from './usePermissionPrompt';

jest.useFakeTimers();

function createPhone(state: PermissionState) {
  const phone = createTestPhone();
  answerMe(phone);
  phone.permissions.notifications = state;
  return phone;
}

async function startApp(phone: TestPhone) {
  const app = await renderHookInSession(phone, usePermissionPrompt);
  await act(() => jest.advanceTimersByTimeAsync(SECOND_MS));
  return app;
}

test.each<[PermissionState, boolean]>([
  ['askable', true],
  ['granted', false],
  ['denied', false],
])('with the permission %s, isOpen is %s', async (state, expected) => {
  const {result} = await startApp(createPhone(state));

  expect(result.current.isOpen).toBe(expected);
});

test('a dismissed prompt stays closed after a restart', async () => {
  const phone = createPhone('askable');
  const firstRun = await startApp(phone);
  await act(async () => firstRun.result.current.dismissPrompt());

  await firstRun.stopApp();
  const secondRun = await startApp(phone);

  expect(secondRun.result.current.isOpen).toBe(false);
});
