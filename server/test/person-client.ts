import {routes} from '@vanside/contract';
import {createClient} from './client';
import {plainPhoto} from './pictures';
import {openSocket} from './socket';

export type PersonClient = ReturnType<typeof createPersonClient> & {id: string};

/** A client for a signed-in person, who can also open a socket and upload a photo. */
export function createPersonClient(serverUrl: string, accessToken: string) {
  const client = createClient(serverUrl, accessToken);
  return {
    ...client,
    connect: (socketServerUrl = serverUrl) => openSocket(socketServerUrl, accessToken),
    async uploadPhoto(content?: Buffer) {
      const file = {name: 'photo.jpg', content: content ?? (await plainPhoto())};
      return (await client.call(routes.uploadMedia, {file})).key;
    },
  };
}
