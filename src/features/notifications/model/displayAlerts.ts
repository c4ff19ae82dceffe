import {
  ALERT_TTL_MS,
  TOGGLED_KINDS,
  TOGGLE_FIELDS,
  routes,
  type Me,
  type PushMessage,
} from '@vanside/contract';
import pLimit from 'p-limit';
import {isThreadOnScreen} from '@/entities/message';
import type {Session} from '@/shared/auth';
import type {Device} from '@/shared/device';
import {storedValues} from '@/shared/lib';
import {CHANNEL_NAMES} from './channelNames';

type HandledMessage = Pick<PushMessage, 'id' | 'createdAt'>;

const STORAGE_KEY = 'notifications/handled';
const STORAGE_FORMAT = 1;

// The delivery paths race, so each check-display-record sequence runs exclusively.
const runExclusively = pLimit(1);

const isSwitchedOff = ({kind}: PushMessage, me: Me) =>
  TOGGLED_KINDS.some(toggled => toggled === kind && !me[TOGGLE_FIELDS[toggled]]);

const isSubjectOnScreen = ({subject, subjectId}: PushMessage) =>
  subject === 'thread' && subjectId !== null && isThreadOnScreen(subjectId);

async function displayUnhandled(session: Session, {notifier}: Device, messages: PushMessage[]) {
  const {me, clock} = session.profile.store.getState();
  const oldestAllowedMs = clock.now() - ALERT_TTL_MS;
  const isRecent = ({createdAt}: HandledMessage) => Date.parse(createdAt) > oldestAllowedMs;

  const store = storedValues<HandledMessage[]>(session.storage, STORAGE_FORMAT);
  const handledMessages = ((await store.read(STORAGE_KEY)) ?? []).filter(isRecent);
  const unhandled = messages
    .filter(message => message.personId === me.id)
    .filter(message => isRecent(message) && !isSwitchedOff(message, me))
    .filter(message => !handledMessages.some(({id}) => id === message.id));

  for (const message of unhandled) {
    // A sign-out during any await above has already cleared the tray.
    if (session.isClosed()) return;
    if (!isSubjectOnScreen(message)) await notifier.show(message);
    handledMessages.push({id: message.id, createdAt: message.createdAt});
    await store.write(STORAGE_KEY, handledMessages);
  }
}

/** The one handler of every delivery path. It displays each message once, across restarts too. */
export function displayAlerts(session: Session, device: Device, messages: PushMessage[]) {
  return runExclusively(() => displayUnhandled(session, device, messages)).catch(() => {
    // A message that failed is not recorded as handled, so the next catch-up retries it.
  });
}

/** The catch-up for a background run, in which no component may be mounted. */
export async function displayMissedAlerts(session: Session, device: Device) {
  const {recent} = await session.api.call(routes.getUnreadNotifications);
  await device.notifier.prepare(CHANNEL_NAMES);
  await displayAlerts(session, device, recent);
}
