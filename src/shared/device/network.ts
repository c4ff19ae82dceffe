export interface Connectivity {
  /** False only when the phone is sure that it has no connection. */
  isOnline(): boolean;
  subscribe(listener: (online: boolean) => void): () => void;
}

export interface SocketListeners {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the socket never opened. */
  onClose(code?: number): void;
}

export interface DeviceSocket {
  send(text: string): void;
  close(): void;
}

export type SocketOpener = (
  url: string,
  accessToken: string,
  listeners: SocketListeners,
) => DeviceSocket;
