import {addDays, dateInWords, daysBetween} from '../core';

export const callOutDates = (today: string) => [today, addDays(today, 1)];

/** Both ends count. */
export const daysOffCount = (startDate: string, endDate: string) =>
  daysBetween(startDate, endDate) + 1;

/** "Jan 12", or "Jan 12 – Jan 15". */
export function daysOffInWords(startDate: string, endDate: string | null, inWords = dateInWords) {
  return endDate && endDate !== startDate
    ? `${inWords(startDate)} – ${inWords(endDate)}`
    : inWords(startDate);
}
