import {AxiosError, getAdapter, type AxiosAdapter} from 'axios';
import type {Connectivity, SocketOpener} from '@/shared/device';
import {watch, type PhoneSystem} from '../phone/system';

export const createConnectivity = (system: PhoneSystem): Connectivity => ({
  isOnline: () => !system.getState().airplane,
  subscribe: listener => watch(system, 'airplane', airplane => listener(!airplane)),
});

/** Airplane mode stops new requests, and loses the replies to those already on their way. */
export function createHttpAdapter(system: PhoneSystem): AxiosAdapter {
  const send = getAdapter('xhr');
  return async config => {
    const requireSignal = () => {
      if (system.getState().airplane) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
    };
    requireSignal();
    return send(config).finally(requireSignal);
  };
}

export function createSocketOpener(system: PhoneSystem): SocketOpener {
  return (url, accessToken, listeners) => {
    if (system.getState().airplane) {
      setTimeout(() => listeners.onClose());
      return {send() {}, close() {}};
    }

    // A browser cannot set a header here, so the dev server moves this into one.
    const socket = new WebSocket(url, ['bearer', accessToken]);
    const stopWatching = watch(system, 'airplane', airplane => airplane && socket.close());
    socket.onopen = () => listeners.onOpen();
    socket.onmessage = ({data}) => listeners.onMessage(String(data));
    socket.onclose = ({code}) => {
      stopWatching();
      listeners.onClose(code);
    };
    return {
      send(text) {
        if (socket.readyState === WebSocket.OPEN) socket.send(text);
      },
      close: () => socket.close(),
    };
  };
}
