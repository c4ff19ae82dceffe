import {AxiosError, getAdapter} from 'axios';
import {WebSocket} from 'ws';
import {createStore} from 'zustand/vanilla';
import type {SessionDevice} from '@/shared/auth/session';
import type {Random} from './random';

const LOST_RESPONSE_RATE = 0.05;
const LOST_FRAME_RATE = 0.02;

type Network = Pick<SessionDevice, 'connectivity' | 'httpAdapter' | 'openSocket'>;

/** Routes each request and socket to a random server, and loses some of what comes back. */
export function createLossyNetwork(
  serverUrls: string[],
  random: Random,
  countFault: (name: string) => void,
) {
  const onlineStore = createStore(() => true);
  const sendRequest = getAdapter('http');

  const network: Network = {
    connectivity: {isOnline: onlineStore.getState, subscribe: onlineStore.subscribe},

    async httpAdapter(config) {
      const response = await sendRequest({
        ...config,
        baseURL: random.pickItem(serverUrls),
        proxy: false,
      });
      if (onlineStore.getState() && !random.nextBoolean(LOST_RESPONSE_RATE)) return response;
      countFault('lost responses');
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    },

    openSocket(url, accessToken, listeners) {
      const socket = new WebSocket(random.pickItem(serverUrls) + new URL(url).pathname, {
        headers: {Authorization: `Bearer ${accessToken}`},
      });
      // Every error is followed by `close`.
      socket.on('error', () => {});
      socket.on('open', listeners.onOpen);
      socket.on('close', listeners.onClose);
      socket.on('message', frame => {
        if (socket.readyState !== WebSocket.OPEN) return;
        if (!random.nextBoolean(LOST_FRAME_RATE)) return listeners.onMessage(String(frame));
        countFault('dropped sockets');
        socket.terminate();
      });
      return {send: text => socket.send(text), close: () => socket.terminate()};
    },
  };

  return {network, setOnline: (isOnline: boolean) => onlineStore.setState(isOnline)};
}
