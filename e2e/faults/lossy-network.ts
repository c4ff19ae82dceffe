import {AxiosError, getAdapter} from 'axios';
import {createStore} from 'zustand/vanilla';
import type {SessionDevice} from '@/shared/auth/session';
import {openNodeSocket} from '../../test/node-socket';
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
      const socketUrl = random.pickItem(serverUrls) + new URL(url).pathname;
      const socket = openNodeSocket(socketUrl, accessToken, {
        ...listeners,
        onMessage(text) {
          if (!random.nextBoolean(LOST_FRAME_RATE)) return listeners.onMessage(text);
          countFault('dropped sockets');
          socket.close();
        },
      });
      return socket;
    },
  };

  return {network, setOnline: (isOnline: boolean) => onlineStore.setState(isOnline)};
}
