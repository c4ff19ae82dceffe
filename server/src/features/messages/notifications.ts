import {HR_ONLY} from '@vanside/contract';
import type {Caller} from '../../platform/caller';
import type {Db} from '../../platform/db';
import {notify, notifyStaff} from '../notifications';
import type {ThreadIdentity} from './access';

const EXCERPT_CHARS = 140;
const KEPT_PRIVATE = 'Open Vanside to read it.';

function excerptOf(body: string): string {
  const characters = [...body];
  if (characters.length > EXCERPT_CHARS) return `${characters.slice(0, EXCERPT_CHARS).join('')}…`;
  return body || 'Photo';
}

/** A lock screen shows neither the words of an HR message nor which driver wrote it. */
const noticeOf = ({id, kind}: ThreadIdentity, body: string) =>
  ({
    kind: 'message',
    subject: 'thread',
    subjectId: id,
    body: kind === 'HR' ? KEPT_PRIVATE : excerptOf(body),
  }) as const;

export function notifyDrivers(tx: Db, threads: ThreadIdentity[], body: string, now: Date) {
  const notices = threads.map(thread => ({
    ...noticeOf(thread, body),
    personId: thread.driverId,
    title: `Message from ${thread.kind}`,
  }));
  return notify(tx, notices, now);
}

export function notifyDesk(
  tx: Db,
  driver: Caller,
  thread: ThreadIdentity,
  body: string,
  now: Date,
) {
  const isForHr = thread.kind === 'HR';
  const notice = {
    ...noticeOf(thread, body),
    title: isForHr ? 'Message for HR' : `Message from ${driver.name}`,
    aboutPersonId: driver.personId,
  };
  return notifyStaff(tx, driver.fleetId, isForHr ? HR_ONLY : ['Dispatcher'], notice, now);
}
