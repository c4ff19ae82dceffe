import {addDays, type IssuedDocument} from '@vanside/contract';
import {sql, type Db} from '../../platform/db';
import {instantIn} from '../../platform/fleet-time';
import {enqueue, type Job} from '../../platform/jobs';
import {only} from '../../platform/live';
import {markSubjectRead, notify} from '../notifications';
import {awaitsSignature} from './queries';
import type {Act} from './trail';

const REMINDER_TIME = '09:00';

// These show on a lock screen, so none says what kind of document it is.
const NOTICE_TEXTS = {
  issued: {title: 'Document to sign', body: 'A document is waiting for your signature.'},
  nearlyDue: {title: 'Document due soon', body: 'A document still needs your signature.'},
  withdrawn: {title: 'Document withdrawn', body: 'You no longer need to sign it.'},
};

type DocumentReference = Pick<IssuedDocument, 'id' | 'driverId'>;

export function notifyDriver(
  tx: Db,
  {id, driverId}: DocumentReference,
  event: keyof typeof NOTICE_TEXTS,
  now: Date,
) {
  return notify(
    tx,
    [
      {
        ...NOTICE_TEXTS[event],
        personId: driverId,
        kind: 'document',
        subject: 'document',
        subjectId: id,
      },
    ],
    now,
  );
}

/** Call it when the driver no longer needs to act on the document. */
export function markNotificationsRead(tx: Db, {id, driverId}: IssuedDocument, now: Date) {
  return markSubjectRead(tx, only(driverId), {subject: 'document', subjectId: id}, now);
}

export const sendDueReminderJob: Job<{documentId: string}> = {
  name: 'send-due-reminder',
  run: ({documentId}, {db, clock}) =>
    db.transaction(async tx => {
      const now = clock();
      const document = await tx.first<DocumentReference>(sql`
        update documents set reminded_at = ${now}
        where id = ${documentId} and reminded_at is null and ${awaitsSignature}
        returning id, driver_id`);
      if (document) await notifyDriver(tx, document, 'nearlyDue', now);
    }),
};

/** For the morning before the due date. A document issued after that has only just been announced. */
export async function scheduleReminder(
  tx: Db,
  {caller, now}: Act,
  documentId: string,
  dueDate: string,
) {
  const runAt = instantIn(caller.timezone, {date: addDays(dueDate, -1), time: REMINDER_TIME});
  if (runAt > now) await enqueue(tx, sendDueReminderJob, [{payload: {documentId}, runAt}]);
}
