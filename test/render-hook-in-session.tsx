import {QueryClientProvider} from '@tanstack/react-query';
import {renderHookAsync} from '@testing-library/react-native';
import type {ReactNode} from 'react';
import {SessionContext} from '@/shared/auth';
import {DeviceContext} from '@/shared/device';
import {sessionOf, startAuth} from './sessions';
import type {TestPhone} from './test-phone';

/** Runs a hook in a signed-in app with no screens. `stopApp` and another call is a restart. */
export async function renderHookInSession<Result>(phone: TestPhone, useHook: () => Result) {
  const auth = await startAuth(phone);
  const session = sessionOf(auth);
  const wrapper = ({children}: {children: ReactNode}) => (
    <DeviceContext value={phone.device}>
      <SessionContext value={session}>
        <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
      </SessionContext>
    </DeviceContext>
  );
  const {result, unmountAsync} = await renderHookAsync(useHook, {wrapper});
  return {auth, result, stopApp: () => unmountAsync().then(auth.suspend)};
}
