import {newDocumentOn, type NewDocument} from '@vanside/contract';
import {sql, type Db} from '../../platform/db';
import {conflict, forbidden, found, invalid} from '../../platform/errors';
import {dateIn} from '../../platform/fleet-time';
import {validate} from '../../platform/validate';
import {markNotificationsRead, scheduleReminder, notifyDriver} from './notifications';
import {findByClientId, insertDocument, lockDocument, lockRecipient} from './queries';
import {recordStep, type Act} from './trail';

export async function issueDocument(tx: Db, act: Act, input: NewDocument) {
  const {caller, now} = act;
  const {driverId, clientId, dueDate} = input;
  const recipient = found(await lockRecipient(tx, caller, driverId), 'driver');
  const inserted = await insertDocument(tx, caller, input, now);
  if (!inserted) {
    return {...found(await findByClientId(tx, caller, clientId), 'document'), isReplay: true};
  }

  // Checked only for a new document, since either may have changed by the time of a retry.
  if (!recipient.isActiveDriver) throw invalid('Choose an active driver.', 'driverId');
  validate(newDocumentOn(dateIn(caller.timezone, now)), input);

  const {id} = inserted;
  await recordStep(tx, act, {id, driverId}, 'issued');
  await notifyDriver(tx, {id, driverId}, 'issued', now);
  if (dueDate) await scheduleReminder(tx, act, id, dueDate);
  return {id, isReplay: false};
}

export async function withdrawDocument(tx: Db, act: Act, id: string, reason: string) {
  const document = found(await lockDocument(tx, act.caller, id), 'document');
  // The caller can be `driverId` after a role change from Driver to staff.
  if (document.driverId === act.caller.personId) {
    throw forbidden("You can't withdraw a document that was issued to you.");
  }
  if (document.signedAt) {
    throw conflict('already_signed', "This document has been signed, so it can't be withdrawn.");
  }
  if (document.withdrawnAt) throw conflict('withdrawn', 'This document was already withdrawn.');

  await recordStep(tx, act, document, 'withdrawn', reason);
  await tx.run(sql`update documents set withdrawn_at = ${act.now} where id = ${id}`);
  await markNotificationsRead(tx, document, act.now);
  await notifyDriver(tx, document, 'withdrawn', act.now);
}
