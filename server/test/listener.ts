import {once} from 'node:events';
import {createServer, type ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';

export interface HeardRequest {
  method?: string;
  path?: string;
  headers: Record<string, string>;
  body: string;
}

/** Someone else's HTTP server, on loopback, that remembers what reached it. */
export async function startListener(
  respond: (request: HeardRequest, response: ServerResponse) => void,
) {
  const requests: HeardRequest[] = [];
  let connections = 0;
  const server = createServer((incoming, response) => {
    void text(incoming).then(body => {
      const headers = incoming.headers as HeardRequest['headers'];
      const request = {method: incoming.method, path: incoming.url, headers, body};
      requests.push(request);
      respond(request, response);
    });
  });
  server.on('connection', () => (connections += 1));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const {port} = server.address() as AddressInfo;

  return {
    port,
    url: `http://127.0.0.1:${port}`,
    requests,
    connections: () => connections,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
