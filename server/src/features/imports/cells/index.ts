import {parsePhoneNumberFromString} from 'libphonenumber-js';
import {wordsOf} from '../text';
import {date, instant, time} from './dates';
import {largeNumber, percent, smallNumber} from './numbers';
import {cellProblem, type CellReader} from './reader';
import {week} from './weeks';

export {dateInName} from './dates';
export type {CellReader, FileColumn} from './reader';
export {weekInName} from './weeks';

// A phone number in a numeric cell: "2065550111.0" or "2,065,550,111".
const NUMBER_FORMATTING = /,(?=\d{3})|\.00?$/g;

/** Returns E.164, with US as the default country as at sign-in, or `text` if it does not parse. */
export const normalizePhone = (text: string) =>
  parsePhoneNumberFromString(text.replace(NUMBER_FORMATTING, ''), 'US')?.number ?? text;

const phone: CellReader = () => normalizePhone;

/** One of a few known words, in any case: `word({active: true, inactive: false})`. */
function word(meanings: Record<string, unknown>): CellReader {
  const keyOf = (text: string) => wordsOf(text).join('');
  const known = new Map(Object.entries(meanings).map(([text, value]) => [keyOf(text), value]));
  return column => text => {
    if (known.has(keyOf(text))) return known.get(keyOf(text));
    throw cellProblem(column, text, `isn't one of: ${Object.keys(meanings).join(', ')}`);
  };
}

export const cell = {smallNumber, largeNumber, percent, date, time, instant, week, phone, word};
