import {DAY_MS, SECOND_MS, isCalendarDate, type DateOrder} from '@vanside/contract';
import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(customParseFormat);
dayjs.extend(utc);

const CLEAR_FORMATS = ['YYYY M D', 'YYYYMMDD', 'MMM D YYYY', 'D MMM YYYY', 'D MMM YY', 'MMM D YY'];
const FORMATS: Record<DateOrder, string[]> = {
  'month-first': [...CLEAR_FORMATS, 'M D YYYY', 'M D YY'],
  'day-first': [...CLEAR_FORMATS, 'D M YYYY', 'D M YY'],
};

const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);
const SPREADSHEET_SERIAL = /^([3-6]\d{4}(\.\d+)?|0\.\d+)$/;
const STAMP =
  /^(?:(.+?)(?:T|,? (?:at )?))??(\d\d?:[\d:.]+(?: ?[ap]\.?m\.?)?) ?(Z|UTC|GMT|[+-]\d\d:?\d\d)?$/i;
const CLOCK = /^(\d\d?)(?:[:.h]?([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)?)? ?(?:([ap])\.?m?\.?)?$/i;

/** Parts "12/13/2026 10:10 AM", or a spreadsheet's count of days, into date, time and zone. */
export function splitStamp(text: string): {date: string; time?: string; zone?: string} {
  if (SPREADSHEET_SERIAL.test(text)) {
    const seconds = Math.round((Number(text) * DAY_MS) / SECOND_MS);
    const moment = dayjs.utc(SPREADSHEET_EPOCH_MS).add(seconds, 'second');
    const time = text.includes('.') ? moment.format('HH:mm:ss') : undefined;
    return {date: moment.format('YYYY-MM-DD'), time};
  }
  const [, date = text, time, zone] = STAMP.exec(text) ?? [];
  return {date, time, zone};
}

/** "Sunday, DECEMBER 06th, 2026" → "Dec 6 2026". */
const plainSpelling = (text: string) =>
  (text.toLowerCase().match(/\d+|[a-z]+/g) ?? [])
    .filter(part => !/^(st|nd|rd|th|week|of|(sun|mon|tue|wed|thu|fri|sat).*)$/.test(part))
    .map((part, index) => {
      if (/\D/.test(part)) return part.charAt(0).toUpperCase() + part.slice(1, 3);
      return index < 2 || /^\d{4}/.test(text) ? String(Number(part)) : part;
    })
    .join(' ');

export function calendarDate(text: string, order: DateOrder): string | undefined {
  const spelling = plainSpelling(text);
  for (const format of FORMATS[order]) {
    const date = dayjs.utc(spelling, format, true).format('YYYY-MM-DD');
    if (isCalendarDate(date)) return date;
  }
  return undefined;
}

/** "9:50 am", "0950" or "9 PM" → the time as HH:MM, and its seconds. */
export function clockTime(text: string): {time: string; seconds: number} | undefined {
  const [, hourDigits, minutes, seconds = '0', half] = CLOCK.exec(text) ?? [];
  const hour = Number(hourDigits);
  if (!(minutes || half) || hour > (half ? 12 : 23)) return undefined;
  const hourOfDay = half ? (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : hour;
  return {
    time: `${String(hourOfDay).padStart(2, '0')}:${minutes ?? '00'}`,
    seconds: Number(seconds),
  };
}
