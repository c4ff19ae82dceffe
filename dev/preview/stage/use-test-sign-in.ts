import {useMutation, useQueryClient} from '@tanstack/react-query';
import {routes} from '@vanside/contract';
import axios from 'axios';
import type {Tokens} from '@/shared/device';
import {pinIn, type TestLogin} from '../dev-server-client';
import {restartApp, type PhoneSystem} from '../phone/system';
import {devServer, serverUrl} from '../server';

/** Signs in as a person would: asks for a code, reads it from the text and verifies it. */
export function useTestSignIn(phoneFor: (role: TestLogin['role']) => PhoneSystem) {
  const queryClient = useQueryClient();

  // The server sends the text after it has answered.
  const awaitPin = (phone: string, newerThan = '') =>
    queryClient.fetchQuery({
      queryKey: ['pin', phone, newerThan],
      retry: 20,
      retryDelay: 150,
      async queryFn() {
        const [latest] = await devServer.texts(phone);
        const pin = latest && latest.sentAt > newerThan && pinIn(latest);
        if (!pin)
          throw new Error('No new code came. A number gets one a minute, so try again soon.');
        return pin;
      },
    });

  return useMutation({
    async mutationFn({phone, role}: TestLogin) {
      const [previous] = await devServer.texts(phone);
      await axios.post(serverUrl + routes.requestPin.path, {phone});
      const pin = await awaitPin(phone, previous?.sentAt);
      const {data} = await axios.post<Tokens>(serverUrl + routes.verifyPin.path, {phone, pin});
      restartApp(phoneFor(role), {accessToken: data.accessToken, refreshToken: data.refreshToken});
    },
  });
}
