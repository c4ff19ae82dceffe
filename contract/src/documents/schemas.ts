import {object, type InferType} from 'yup';
import {aDate, aFlag, aString, anId, anInstant, listOf, oneOf} from '../core';

export const DOCUMENT_KINDS = ['WriteUp', 'CorrectiveAction'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

/** `pending` is all that can still be signed, the overdue and the declined included. */
export const DOCUMENT_FILTERS = ['pending', 'overdue', 'declined', 'signed', 'withdrawn'] as const;
export type DocumentFilter = (typeof DOCUMENT_FILTERS)[number];

export const documentSchema = object({
  id: anId,
  driverId: anId,
  driverName: aString,
  issuerId: anId,
  issuerName: aString,
  kind: oneOf(DOCUMENT_KINDS),
  body: aString,
  goals: aString.nullable(),
  dueDate: aDate.nullable(),
  status: oneOf(['Pending', 'Signed']),
  /** What the driver added when signing. */
  comment: aString.nullable(),
  signatureKey: anId.nullable(),
  seal: aString.nullable(),
  createdAt: anInstant,
  openedAt: anInstant.nullable(),
  declinedAt: anInstant.nullable(),
  withdrawnAt: anInstant.nullable(),
  signedAt: anInstant.nullable(),
});
export type IssuedDocument = InferType<typeof documentSchema>;

const trailEntrySchema = object({
  step: oneOf(['issued', 'opened', 'declined', 'withdrawn', 'signed', 'anonymised']),
  at: anInstant,
  actorName: aString.nullable(),
  /** The sign-in that the step was taken under, and when its PIN was verified. */
  signInId: anId.nullable(),
  signedInAt: anInstant.nullable(),
  reason: aString.nullable(),
  previousSeal: aString.nullable(),
});
export type TrailEntry = InferType<typeof trailEntrySchema>;
export type TrailStep = TrailEntry['step'];

export const documentRecordSchema = documentSchema.shape({
  trail: listOf(trailEntrySchema),
  /** Checked afresh at each read. Null before signing, and while the signature image can't be read. */
  sealMatches: aFlag.nullable(),
});
export type DocumentRecord = InferType<typeof documentRecordSchema>;

export const isAwaitingSignature = ({status, withdrawnAt}: IssuedDocument) =>
  status === 'Pending' && !withdrawnAt;
