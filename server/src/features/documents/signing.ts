import type {IssuedDocument, Signing} from '@vanside/contract';
import {sql, type Db} from '../../platform/db';
import {conflict, found, invalid} from '../../platform/errors';
import type {FileStore} from '../../platform/file-store';
import {attachMedia} from '../media';
import {emitWebhooks} from '../webhooks';
import {holdsSignature} from './ink';
import {markNotificationsRead} from './notifications';
import {lockDocument} from './queries';
import {sealOf, sha256} from './seal';
import {recordOpening, recordStep, type Act} from './trail';

function refuseIfClosed({signedAt, withdrawnAt}: IssuedDocument) {
  if (signedAt) throw conflict('already_signed', 'You already signed this document.');
  if (withdrawnAt) {
    throw conflict('withdrawn', 'This document was withdrawn, so there is nothing to sign.');
  }
}

export async function signDocument(
  tx: Db,
  files: FileStore,
  act: Act,
  id: string,
  signing: Signing,
) {
  const {caller, now} = act;
  const {signatureKey} = signing;
  const document = found(await lockDocument(tx, caller, id), 'document');
  const isRetry = document.signatureKey === signatureKey;
  if (isRetry) return;
  refuseIfClosed(document);

  const {driverId, kind} = document;
  await attachMedia(tx, driverId, [signatureKey], {purpose: 'signature', driverId});
  const image = await files.read(signatureKey);
  if (!(await holdsSignature(image))) {
    throw invalid('That signature is empty. Draw it again.', 'signatureKey');
  }

  const comment = signing.comment || null;
  const signedAt = now.toISOString();
  const signatureHash = sha256(image);
  await recordOpening(tx, act, document);
  await recordStep(tx, act, document, 'signed');
  await tx.run(sql`
    update documents
    set status = 'Signed', signed_at = ${signedAt}, comment = ${comment},
      signature_key = ${signatureKey}, signature_hash = ${signatureHash},
      seal = ${sealOf({...document, comment, signedAt}, signatureHash)}
    where id = ${id}`);
  await markNotificationsRead(tx, document, now);

  const data = {documentId: id, kind, signedAt};
  await emitWebhooks(
    tx,
    caller.fleetId,
    [{type: 'document.signed', personId: driverId, data}],
    now,
  );
}

export async function declineDocument(tx: Db, act: Act, id: string, reason: string) {
  const document = found(await lockDocument(tx, act.caller, id), 'document');
  refuseIfClosed(document);
  if (document.declinedAt) {
    throw conflict(
      'already_declined',
      'You already declined this document. You can still sign it.',
    );
  }

  await recordOpening(tx, act, document);
  await recordStep(tx, act, document, 'declined', reason);
  await tx.run(sql`update documents set declined_at = ${act.now} where id = ${id}`);
  await markNotificationsRead(tx, document, act.now);
}
