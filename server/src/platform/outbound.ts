import type {Readable} from 'node:stream';
import axios from 'axios';
import {
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
  type RequestFilteringAgentOptions,
} from 'request-filtering-agent';
import type {Settings} from './settings';

const MAX_REDIRECTS = 5;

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

/** An `allowedHosts` entry is a hostname, which allows every port, or `hostname:port`. */
function isAllowlisted(url: string, {allowedHosts}: Guard): boolean {
  const {host, hostname} = new URL(url);
  return allowedHosts.includes(host) || allowedHosts.includes(hostname.replace(/[[\]]/g, ''));
}

/** Checks `url` without a DNS lookup. The resolved IP address is checked on connect. */
export function hasAllowedScheme(url: string, guard: Guard): boolean {
  if (!URL.canParse(url)) return false;
  const {protocol} = new URL(url);
  return protocol === 'https:' || (protocol === 'http:' && isAllowlisted(url, guard));
}

/**
 * Sends a request to a user-supplied URL. Every connection, including a redirect's, goes to a public
 * IP address over https or to an entry of `allowedHosts`. Resolves for any status code; the caller
 * must consume or destroy the response body.
 */
export async function sendOutboundRequest(
  {url, body, headers, timeoutMs}: OutboundRequest,
  guard: Guard,
): Promise<{status: number; body: Readable}> {
  if (!hasAllowedScheme(url, guard)) throw new ForbiddenAddress();

  let currentUrl = url;
  const agentOptions: RequestFilteringAgentOptions = {
    // Disables the built-in check, so that `filter` can accept an allowlisted private address.
    allowPrivateIPAddress: true,
    filter(_address, {range}) {
      const isPublicHttps = range === 'unicast' && new URL(currentUrl).protocol === 'https:';
      if (isPublicHttps || isAllowlisted(currentUrl, guard)) return true;
      throw new ForbiddenAddress();
    },
  };

  try {
    const {status, data} = await axios.request<Readable>({
      url,
      method: body ? 'POST' : 'GET',
      data: body,
      headers: {'User-Agent': 'Vanside', ...headers},
      httpAgent: new RequestFilteringHttpAgent(agentOptions),
      httpsAgent: new RequestFilteringHttpsAgent(agentOptions),
      // A proxy from the environment would connect on our behalf, unchecked.
      proxy: false,
      maxRedirects: body ? 0 : MAX_REDIRECTS,
      beforeRedirect({href}) {
        currentUrl = String(href);
      },
      signal: AbortSignal.timeout(timeoutMs),
      responseType: 'stream',
      validateStatus: null,
    });
    return {status, body: data};
  } catch (error) {
    throw error instanceof Error && error.cause instanceof ForbiddenAddress ? error.cause : error;
  }
}
