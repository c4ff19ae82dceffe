import {countOf, dateInWords, type SafetyEvent} from '@vanside/contract';
import {groupBy} from 'es-toolkit';
import type {Caller} from '../../platform/caller';
import type {Db} from '../../platform/db';
import type {Audience} from '../../platform/live';
import {markSubjectRead, notify, notifyStaff} from '../notifications';

// These texts show on a lock screen, so they omit the event's type, reason and outcome.

type EventReference = Pick<SafetyEvent, 'id' | 'driverId' | 'date'>;

const SAFETY_NOTICE = {kind: 'safety', subject: 'safety-event'} as const;

const formatEventDate = ({date}: EventReference) => dateInWords(date, 'ddd, MMM D');

function buildNewEventsText(events: EventReference[]) {
  const [firstEvent] = events;
  if (firstEvent && events.length === 1) {
    return {
      title: 'New safety event',
      body: `From ${formatEventDate(firstEvent)}. Take a look, and tell us if it's wrong.`,
      subjectId: firstEvent.id,
    };
  }
  return {
    title: countOf(events.length, 'new safety event'),
    body: 'Take a look, and tell us if any is wrong.',
    subjectId: null,
  };
}

/** Sends each driver one notification for all their `events`. Returns the notified drivers' ids. */
export function notifyNewEvents(tx: Db, events: EventReference[], now: Date) {
  const eventsByDriverId = groupBy(events, ({driverId}) => driverId);
  const notices = Object.entries(eventsByDriverId).map(([personId, driverEvents]) => ({
    ...SAFETY_NOTICE,
    ...buildNewEventsText(driverEvents),
    personId,
  }));
  return notify(tx, notices, now);
}

export function notifyDispute(tx: Db, driver: Caller, event: EventReference, now: Date) {
  const notice = {
    ...SAFETY_NOTICE,
    title: 'Safety event disputed',
    body: `${driver.name} disputes an event from ${formatEventDate(event)}.`,
    subjectId: event.id,
    aboutPersonId: driver.personId,
  };
  return notifyStaff(tx, driver.fleetId, ['Dispatcher'], notice, now);
}

export function notifyDecision(tx: Db, event: EventReference, now: Date) {
  const notice = {
    ...SAFETY_NOTICE,
    personId: event.driverId,
    title: 'A decision on your safety event',
    body: `See what was decided about ${formatEventDate(event)}.`,
    subjectId: event.id,
  };
  return notify(tx, [notice], now);
}

export function markEventNotificationsRead(tx: Db, audience: Audience, eventId: string, now: Date) {
  return markSubjectRead(tx, audience, {subject: 'safety-event', subjectId: eventId}, now);
}
