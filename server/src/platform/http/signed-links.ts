import type {Request} from 'express';
import {Refusal} from '../errors';
import {hashesMatch, keyedHash} from '../secrets';
import type {Services} from '../services';

const sign = (secret: string, path: string, expires: string) =>
  keyedHash(secret, 'link', `${path} ${expires}`);

/** An absolute URL that grants access to one `signable` path, without a token, until `expiresAt`. */
export function buildSignedUrl(
  request: Request,
  path: string,
  expiresAt: Date,
  {settings}: Services,
) {
  const expires = String(expiresAt.getTime());
  const query = new URLSearchParams({expires, signature: sign(settings.secret, path, expires)});
  return `${request.protocol}://${request.host}${path}?${query.toString()}`;
}

export function checkSignedLink({path, query}: Request, {settings, clock}: Services): void {
  const {expires, signature} = query;
  const isGood =
    typeof expires === 'string' &&
    typeof signature === 'string' &&
    hashesMatch(signature, sign(settings.secret, path, expires)) &&
    Number(expires) > clock().getTime();
  if (!isGood) throw new Refusal(401, 'bad_link', 'This link has expired or was changed.');
}
