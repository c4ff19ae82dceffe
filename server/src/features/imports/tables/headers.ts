import {wordsOf} from '../text';
import type {TableRequest} from './table';

/** "On-time %", "ON TIME" and "onTimePct" are one header. */
export const headerKey = (header: string) =>
  wordsOf(header)
    .join('')
    .replace(/percent(age)?|pct/g, '') || header;

/**
 * Where each field stands among these headers. Only a whole header counts, since a scorecard has
 * many that differ by one word. What staff chose comes before the usual names, the latest first.
 */
export function locateFields(headers: string[], {names, choices}: TableRequest) {
  const usual = Object.entries(names).flatMap(([field, usualHeaders]) =>
    usualHeaders.map(header => ({header, field})),
  );
  const keys = headers.map(headerKey);
  const settled = new Set<number>();
  const places = new Map<string, number>();

  for (const {header, field} of [...choices.toReversed(), ...usual]) {
    const place = keys.indexOf(headerKey(header));
    if (place < 0 || settled.has(place) || (field && places.has(field))) continue;
    settled.add(place);
    if (field) places.set(field, place);
  }
  return places;
}
