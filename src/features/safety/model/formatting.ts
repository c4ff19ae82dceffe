import {
  dateInWords,
  getSafetyEventType,
  type SafetyEvent,
  type SafetyEventDetail,
} from '@vanside/contract';
import type {FleetClock} from '@/shared/lib';
import {preventSegmentBreaks} from '@/shared/lib/lineBreaks';

/** "Tue, Dec 29 · 2:41 PM". */
export const formatEventTime = ({date, occurredAt}: SafetyEvent, clock: FleetClock) =>
  preventSegmentBreaks(`${clock.day(date, 'ddd, MMM D')} · ${clock.timeOf(occurredAt)}`);

/** "Route CX131 · Van V-218". */
export function formatAssignment({routeCode, vanId}: SafetyEventDetail): string {
  if (!routeCode) return 'No route on file that day';
  return vanId ? preventSegmentBreaks(`Route ${routeCode} · Van ${vanId}`) : `Route ${routeCode}`;
}

export const buildMessageDraft = ({type, date}: SafetyEvent) =>
  `About the safety event on ${dateInWords(date)} (${getSafetyEventType(type).label}): `;

/** The opening text of a write-up or plan. Its date is absolute, since the document is permanent. */
export function buildDocumentDraft(event: SafetyEventDetail, clock: FleetClock): string {
  const date = dateInWords(event.date, 'dddd, MMMM D, YYYY');
  const facts = [
    `Type: ${getSafetyEventType(event.type).label}`,
    event.description && `Details: ${event.description}`,
    `Severity: ${event.severity}`,
    event.routeCode && `Route: ${event.routeCode}`,
    event.vanId && `Van: ${event.vanId}`,
  ];
  return `A safety event was recorded on ${date} at ${clock.timeOf(event.occurredAt)}.\n\n${facts.filter(Boolean).join('\n')}`;
}

/** 64.9 → "1:04". */
export function formatClipTime(totalSeconds: number): string {
  const seconds = String(Math.floor(totalSeconds % 60)).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}
