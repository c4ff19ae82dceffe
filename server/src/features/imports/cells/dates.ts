import {SECOND_MS, dateInWords, type DateOrder} from '@vanside/contract';
import {memoize} from 'es-toolkit';
import {instantIn} from '../../../platform/fleet-time';
import {calendarDate, clockTime, splitStamp} from './calendar';
import {cellProblem, type CellReader, type FileColumn} from './reader';

const DAY_COMES_FIRST = /^(1[3-9]|[23]\d)[/.-]\d\d?[/.-]/;
const MONTH_COMES_FIRST = /^\d\d?[/.-](1[3-9]|[23]\d)[/.-]/;

function orderShownBy(texts: string[]): DateOrder | undefined {
  const dayFirst = texts.some(text => DAY_COMES_FIRST.test(text));
  const monthFirst = texts.some(text => MONTH_COMES_FIRST.test(text));
  if (dayFirst === monthFirst) return undefined;
  return dayFirst ? 'day-first' : 'month-first';
}

/** 1/7/2027 is settled by the column's other dates, then by which reading `fits`, then by staff. */
export function createDateParser(column: FileColumn, fits: (date: string) => boolean = () => true) {
  const shownOrder = orderShownBy(column.texts);
  return memoize((text: string) => {
    const monthFirst = calendarDate(text, shownOrder ?? 'month-first');
    const dayFirst = calendarDate(text, shownOrder ?? 'day-first');
    if (!monthFirst || !dayFirst || monthFirst === dayFirst) {
      const date = monthFirst ?? dayFirst;
      if (!date) throw cellProblem(column, text, "isn't a date with its year");
      return date;
    }
    if (fits(monthFirst) !== fits(dayFirst)) return fits(monthFirst) ? monthFirst : dayFirst;

    const order = column.askDateOrder();
    if (order) return order === 'month-first' ? monthFirst : dayFirst;
    const readings = `${dateInWords(monthFirst)} or ${dateInWords(dayFirst)}`;
    throw cellProblem(column, text, `could be ${readings}. Say how this file writes dates`);
  });
}

export const date: CellReader = column => {
  const parseDate = createDateParser(column);
  return text => parseDate(splitStamp(text).date);
};

export const time: CellReader = column => text => {
  const clock = clockTime(splitStamp(text).time ?? text);
  if (!clock) throw cellProblem(column, text, "isn't a time of day");
  return clock.time;
};

/** A date with its time, on the fleet's clocks unless it names an offset. */
export const instant: CellReader = column => {
  const parseDate = createDateParser(column);
  return text => {
    const {zone, ...stamp} = splitStamp(text);
    const clock = clockTime(stamp.time ?? '');
    if (!clock) throw cellProblem(column, text, "isn't a date with a time of day");
    const wallTime = {date: parseDate(stamp.date), time: clock.time};
    const minuteMs = zone
      ? Date.parse(`${wallTime.date}T${wallTime.time}${zone.replace(/^[a-z]+$/i, 'Z')}`)
      : instantIn(column.timezone, wallTime).getTime();
    if (Number.isNaN(minuteMs)) throw cellProblem(column, text, "isn't in a real time zone");
    return new Date(minuteMs + clock.seconds * SECOND_MS).toISOString();
  };
};

/** The date in a name such as Routes_DWA7_2027-01-07_07_12.xlsx. */
export function dateInName(fileName = ''): string | undefined {
  const [digits] = /(?<!\d)20\d\d([-_.]?)\d\d\1\d\d(?!\d)/.exec(fileName) ?? [];
  return digits && calendarDate(digits, 'month-first');
}
