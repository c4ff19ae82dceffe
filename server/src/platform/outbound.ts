import type {Readable} from 'node:stream';
import axios from 'axios';
import {
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
  type RequestFilteringAgentOptions,
} from 'request-filtering-agent';
import type {Settings} from './settings';

const MOST_REDIRECTS = 5;

type Guard = Pick<Settings, 'allowedHosts'>;

interface OutboundRequest {
  url: string;
  /** Makes it a POST, which follows no redirect: most would turn it into a GET without its body. */
  body?: Buffer;
  headers?: Record<string, string>;
  /** For the whole exchange, reading the answer included. */
  timeoutMs: number;
}

/** Nothing was sent, and trying again won't help. */
export class ForbiddenAddress extends Error {
  constructor() {
    super('Vanside connects only to public https addresses.');
  }
}

/** All that the address alone can tell. Where its name leads is checked on connecting. */
export function hasAllowedScheme(url: string, {allowedHosts}: Guard): boolean {
  if (!URL.canParse(url)) return false;
  const {protocol, hostname} = new URL(url);
  const isListed = allowedHosts.includes(hostname.replace(/[[\]]/g, ''));
  return protocol === 'https:' || (protocol === 'http:' && isListed);
}

const admitting = ({allowedHosts}: Guard, anyPublic: boolean): RequestFilteringAgentOptions => ({
  // Leaves the verdict on private addresses to the filter, which knows the operator's list.
  allowPrivateIPAddress: true,
  filter(address, {host = address, range}) {
    if (allowedHosts.includes(host) || (anyPublic && range === 'unicast')) return true;
    throw new ForbiddenAddress();
  },
});

/**
 * The one way to reach an address that a user gave. Every connection, a redirect's too, goes to a
 * public address over https or to a host that the operator listed. It answers whatever the status;
 * read the body to its end or destroy it.
 */
export async function requestOutside(
  {url, body, headers, timeoutMs}: OutboundRequest,
  guard: Guard,
): Promise<{status: number; body: Readable}> {
  if (!hasAllowedScheme(url, guard)) throw new ForbiddenAddress();
  try {
    const {status, data} = await axios.request<Readable>({
      url,
      method: body ? 'POST' : 'GET',
      data: body,
      headers: {'User-Agent': 'Vanside', ...headers},
      httpAgent: new RequestFilteringHttpAgent(admitting(guard, false)),
      httpsAgent: new RequestFilteringHttpsAgent(admitting(guard, true)),
      // A proxy from the environment would connect on our behalf, unchecked.
      proxy: false,
      maxRedirects: body ? 0 : MOST_REDIRECTS,
      signal: AbortSignal.timeout(timeoutMs),
      responseType: 'stream',
      validateStatus: null,
    });
    return {status, body: data};
  } catch (error) {
    throw error instanceof Error && error.cause instanceof ForbiddenAddress ? error.cause : error;
  }
}
