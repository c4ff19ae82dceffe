import {hash} from 'node:crypto';
import type {IssuedDocument} from '@vanside/contract';

export const sha256 = (content: string | Buffer) => hash('sha256', content);

// Changing this list or its order would break every seal on file.
const SEALED_FIELDS = [
  'id',
  'driverId',
  'issuerId',
  'kind',
  'createdAt',
  'body',
  'goals',
  'dueDate',
  'comment',
  'signedAt',
] as const;

/** Uses only what the API answers with, so that anyone who holds a copy can work it out again. */
export function sealOf(document: IssuedDocument, signatureHash: string): string {
  return sha256(JSON.stringify([...SEALED_FIELDS.map(field => document[field]), signatureHash]));
}
