import {routes, type LinkScope} from '@vanside/contract';
import {createClient, type Client} from './client';

/** Creates a link key as `staff`, and returns it with a client that authenticates with it. */
export async function createLinkClient(
  server: {url: string},
  staff: Client,
  scopes: LinkScope[],
  name = 'Employer system',
) {
  const linkKey = await staff.call(routes.createLinkKey, {body: {name, scopes}});
  return {...linkKey, ...createClient(server.url, linkKey.key)};
}
