import {addDays, weekStartOf} from '@vanside/contract';
import {splitStamp} from './calendar';
import {createDateParser} from './dates';
import {cellProblem, type CellReader} from './reader';

const YEAR_THEN_WEEK = /^(?<year>20\d\d)[-_/ ]*(?:w(?:ee)?k?)?[-_. ]*(?<week>\d\d?)$/i;
const WEEK_THEN_YEAR = /^(?:w(?:ee)?k?)?[-_. ]*(?<week>\d\d?)(?:[-_/, ]+(?<year>20\d\d))?$/i;
const WEEK_IN_NAME = /(20\d\d[-_ ]*)?(?<![a-z])w(ee)?k?[-_ ]?\d\d?([-_ ]+20\d\d(?![-_]\d))?(?!\d)/i;

/** The retailer's week starts on the day before the ISO week of the same number. */
function sundayOf(year: number, week: number): string | undefined {
  const sunday = addDays(weekStartOf(`${year}-01-03`), (week - 1) * 7);
  const thursday = addDays(sunday, 4);
  return thursday.startsWith(String(year)) ? sunday : undefined;
}

/** "2026-W51" or "Week 51". Without a year, it is the latest such week that has begun. */
function numberedWeek(text: string, today: string): string | undefined {
  const {year, week} = (YEAR_THEN_WEEK.exec(text) ?? WEEK_THEN_YEAR.exec(text))?.groups ?? {};
  if (!week) return undefined;
  if (year) return sundayOf(Number(year), Number(week));
  return [1, 0, -1]
    .map(yearsOn => sundayOf(Number(today.slice(0, 4)) + yearsOn, Number(week)))
    .find(sunday => sunday && sunday <= today);
}

/** A week's number gives its Sunday. A date is given as it stands. */
export const week: CellReader = column => {
  const parseDate = createDateParser(column, date => weekStartOf(date) === date);
  return text => {
    const isNumbered = YEAR_THEN_WEEK.test(text) || WEEK_THEN_YEAR.test(text);
    const [firstDay = text] = text.split(/ (?:[-–]|to) /);
    const day = isNumbered
      ? numberedWeek(text, column.today)
      : parseDate(splitStamp(firstDay).date);
    if (!day) throw cellProblem(column, text, "isn't a week of the year");
    return day;
  };
};

/** The week in a name such as scorecard-2026-W51.csv. */
export function weekInName(fileName: string, today: string): string | undefined {
  const [words] = WEEK_IN_NAME.exec(fileName) ?? [];
  return words && numberedWeek(words, today);
}
