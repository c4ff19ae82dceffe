import {createHmac, hash, randomBytes, timingSafeEqual} from 'node:crypto';

export const newToken = () => randomBytes(32).toString('base64url');

/** A token has 256 random bits, so a plain hash is as safe to store as a slow one. */
export const hashToken = (token: string) => hash('sha256', token, 'base64url');

/** For what is short enough to guess, such as a PIN or a phone number. */
export const keyedHash = (secret: string, purpose: string, value: string) =>
  createHmac('sha256', secret).update(`${purpose}\n${value}`).digest('base64url');

export const hashesMatch = (one: string, other: string) =>
  timingSafeEqual(hash('sha256', one, 'buffer'), hash('sha256', other, 'buffer'));
