import {tidied} from '../text';

const SIGNIFICANT_DIGITS = 15;

/** Formats a workbook cell as CSV text, so that both formats go through the same cell parsers. */
export function formatCell(cell: unknown): string {
  if (typeof cell === 'number') return String(Number(cell.toPrecision(SIGNIFICANT_DIGITS)));
  if (!(cell instanceof Date)) return tidied(String(cell ?? ''));
  const timestamp = new Date(Math.round(cell.getTime() / 1000) * 1000).toISOString();
  const date = timestamp.slice(0, 10);
  const time = timestamp.slice(11, 19);
  // A time without a date is stored on the workbook's epoch day, in 1899 or 1904.
  return date < '1905' ? time : `${date} ${time}`;
}

export const hasValue = (cell: unknown) => cell != null && formatCell(cell) !== '';
