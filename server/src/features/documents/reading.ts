import type {DocumentRecord} from '@vanside/contract';
import type {Caller} from '../../platform/caller';
import {found} from '../../platform/errors';
import type {Services} from '../../platform/services';
import {findDocument} from './queries';
import {sealOf, sha256} from './seal';
import {recordOpening, trailOf, type Act} from './trail';

export interface Evidence {
  record: DocumentRecord;
  signature: Buffer | null;
}

/** The text must stay readable while the image is not; the record then says its seal is unchecked. */
function readSignature(key: string, {files, log}: Services) {
  return files.read(key).catch((err: unknown) => {
    log.warn({err}, 'signature image unreadable');
    return null;
  });
}

export async function readEvidence(
  caller: Caller,
  id: string,
  services: Services,
): Promise<Evidence> {
  const document = found(await findDocument(services.db, caller, id), 'document');
  const [trail, signature] = await Promise.all([
    trailOf(services.db, id),
    document.signatureKey ? readSignature(document.signatureKey, services) : null,
  ]);
  const sealMatches = signature && sealOf(document, sha256(signature)) === document.seal;
  return {record: {...document, trail, sealMatches}, signature};
}

/** Reads a document for showing, which the trail notes the first time that its driver does it. */
export async function openDocument(act: Act, id: string, services: Services): Promise<Evidence> {
  const evidence = await readEvidence(act.caller, id, services);
  const {driverId, openedAt, withdrawnAt} = evidence.record;
  if (driverId !== act.caller.personId || openedAt || withdrawnAt) return evidence;

  await services.db.transaction(tx => recordOpening(tx, act, evidence.record));
  return readEvidence(act.caller, id, services);
}
