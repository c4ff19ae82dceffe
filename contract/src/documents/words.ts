import type {DocumentKind, TrailEntry, TrailStep} from './schemas';

// The screen and the PDF are two views of one record, so they use the same words.

export const DOCUMENT_KIND_NAMES: Record<DocumentKind, string> = {
  WriteUp: 'Write-up',
  CorrectiveAction: 'Corrective action plan',
};

export const documentFileName = (kind: DocumentKind, issuedOn: string) =>
  `${DOCUMENT_KIND_NAMES[kind].toLowerCase().replaceAll(' ', '-')}-${issuedOn}.pdf`;

const TRAIL_STEP_NAMES: Record<TrailStep, string> = {
  issued: 'Issued',
  opened: 'Opened',
  declined: 'Declined',
  withdrawn: 'Withdrawn',
  signed: 'Signed',
  anonymised: 'Name and phone removed',
};

/** "Issued by Luis Ortega". */
export const trailEntryTitle = ({step, actorName}: TrailEntry) =>
  actorName ? `${TRAIL_STEP_NAMES[step]} by ${actorName}` : TRAIL_STEP_NAMES[step];

/** The 8-character prefix of `signInId` is enough to compare the sessions of two trail entries. */
export const formatSignInLabel = (signInId: string, verifiedAtLabel: string) =>
  `Sign-in ${signInId.slice(0, 8)}, PIN verified ${verifiedAtLabel}`;

export const SIGNING_MEANING =
  "Signing confirms you received and read this document. It doesn't mean you agree with it.";

export function sealVerdict(sealMatches: boolean | null): {title: string; detail: string} {
  if (sealMatches === null) {
    return {
      title: "Seal couldn't be checked",
      detail: "The signature image can't be read right now. Check again later.",
    };
  }
  return sealMatches
    ? {title: 'Seal matches', detail: 'Nothing in this record has changed since it was sealed.'}
    : {
        title: "Seal doesn't match",
        detail: 'The text or the signature changed after signing. Tell HR.',
      };
}
