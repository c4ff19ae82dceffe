import type {Duplex} from 'node:stream';
import {MEGABYTE, SOCKET_SIGNED_OUT, type Role} from '@vanside/contract';
import type {WebSocket} from 'ws';
import type {Caller} from '../caller';
import type {Audience, LiveEvent} from './events';

export interface Connection {
  caller: Caller;
  socket: WebSocket;
  /** The TCP stream under `socket`. */
  stream: Duplex;
}

const MAX_BUFFERED_BYTES = 4 * MEGABYTE;

const roleAddress = (fleetId: string, role: Role) => `${fleetId} ${role}`;
const addressesOf = ({personId, fleetId, role}: Caller) => [personId, roleAddress(fleetId, role)];

export function writeFrame({socket, stream}: Connection, text: string): void {
  // A client that has stopped reading catches up over REST after it reconnects.
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) return socket.terminate();
  // Corking batches the frames of one event loop iteration into one system call.
  stream.cork();
  socket.send(text);
  setImmediate(() => stream.uncork());
}

export const closeAsSignedOut = (socket: WebSocket) =>
  socket.close(SOCKET_SIGNED_OUT, 'Signed out');

/** The sockets that are open on this process, by who holds them. */
export class Hub {
  readonly connections = new Set<Connection>();
  private readonly byAddress = new Map<string, Set<Connection>>();

  add(connection: Connection): void {
    this.connections.add(connection);
    for (const address of addressesOf(connection.caller)) {
      this.byAddress.set(address, (this.byAddress.get(address) ?? new Set()).add(connection));
    }
  }

  remove(connection: Connection): void {
    this.connections.delete(connection);
    for (const address of addressesOf(connection.caller)) {
      const group = this.byAddress.get(address);
      group?.delete(connection);
      if (group?.size === 0) this.byAddress.delete(address);
    }
  }

  deliver(event: LiveEvent): void {
    if ('frame' in event) {
      const recipients = this.reach(event.audience);
      if (recipients.size === 0) return;
      const text = JSON.stringify(event.frame);
      recipients.forEach(connection => writeFrame(connection, text));
      return;
    }
    this.byAddress.get(event.personId)?.forEach(({caller, socket}) => {
      if (caller.sessionId === event.endedSessionId) closeAsSignedOut(socket);
    });
  }

  private reach({personIds = [], fleet}: Audience): Set<Connection> {
    const addresses = personIds.concat(fleet?.roles.map(role => roleAddress(fleet.id, role)) ?? []);
    const reached = new Set<Connection>();
    for (const address of addresses) this.byAddress.get(address)?.forEach(one => reached.add(one));
    return reached;
  }
}
