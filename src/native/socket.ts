import type {SocketOpener} from '@/shared/device';

export const openSocket: SocketOpener = (url, accessToken, listeners) => {
  const socket = new WebSocket(url, null, {headers: {Authorization: `Bearer ${accessToken}`}});
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = ({data}) => listeners.onMessage(String(data));
  // React Native follows every error, a refused handshake included, with a close.
  socket.onclose = ({code}) => listeners.onClose(code);

  return {
    send(text) {
      if (socket.readyState === WebSocket.OPEN) socket.send(text);
    },
    close: () => socket.close(),
  };
};
