import type {IncomingMessage} from 'node:http';
import proxyAddr from 'proxy-addr';
import {Refusal} from '../errors';

/**
 * Behind a proxy, the returned function throws unless a trusted proxy reports that the request
 * reached it over HTTPS. With no `trustedProxies`, this server terminates TLS itself.
 */
export function createEncryptionCheck(trustedProxies: string[]) {
  const isTrustedProxy = proxyAddr.compile(trustedProxies);

  return ({socket, headers}: IncomingMessage) => {
    if (trustedProxies.length === 0 || 'encrypted' in socket) return;
    const isForwardedHttps = /^(https|wss)\b/i.test(String(headers['x-forwarded-proto']));
    if (isForwardedHttps && isTrustedProxy(socket.remoteAddress ?? '', 0)) return;
    throw new Refusal(
      403,
      'https_required',
      'Use HTTPS. A proxy must be listed in TRUSTED_PROXIES and send X-Forwarded-Proto: https.',
    );
  };
}
