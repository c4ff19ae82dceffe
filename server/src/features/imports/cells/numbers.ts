import {cellProblem, type CellReader, type FileColumn} from './reader';

const DECIMAL = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const GROUPED_BY_COMMAS = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const GROUPED_BY_POINTS = /^[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;
// A percent-formatted cell holds 0.98, or 1.04 by mistake. Nobody delivers under 2 %.
const LARGEST_FRACTION = 2;

/** Removes a space that groups thousands or precedes "%". Any other space makes the number invalid. */
const normalizeNumber = (text: string) => text.normalize('NFKC').replace(/ (?=\d{3}|%)/g, '');
const decimalOf = (digits: string) =>
  DECIMAL.test(digits) ? Number(digits.replace(',', '.')) : NaN;

function parseCellNumber(column: FileColumn, text: string, digits = normalizeNumber(text)): number {
  const amount = decimalOf(digits);
  if (Number.isNaN(amount)) throw cellProblem(column, text, "isn't a number");
  return amount;
}

/** For amounts under a thousand, where a comma can only be the decimal mark. */
export const smallNumber: CellReader = column => text => parseCellNumber(column, text);

export const largeNumber: CellReader = column => text => {
  const digits = normalizeNumber(text);
  if (THOUSANDS_OR_DECIMALS.test(digits)) {
    // Semicolons come from countries that write these two marks either way round.
    if (column.separator !== ';') return parseCellNumber(column, text, digits.replace(',', ''));
    throw cellProblem(column, text, 'could be thousands or decimals. Write it without the mark');
  }
  if (GROUPED_BY_COMMAS.test(digits))
    return parseCellNumber(column, text, digits.replaceAll(',', ''));
  if (GROUPED_BY_POINTS.test(digits))
    return parseCellNumber(column, text, digits.replaceAll('.', ''));
  return parseCellNumber(column, text);
};

/** 98, "98%" and a column of percent-formatted cells, which hold 0.98, all give 98. */
export const percent: CellReader = column => {
  const holdsFractions = !column.texts.some(
    text => decimalOf(normalizeNumber(text)) > LARGEST_FRACTION,
  );
  return text => {
    const digits = normalizeNumber(text);
    if (digits.endsWith('%')) return parseCellNumber(column, text, digits.slice(0, -1));
    const amount = parseCellNumber(column, text);
    if (amount <= 0 || amount > LARGEST_FRACTION) return amount;

    const scaled = Number((amount * 100).toPrecision(12));
    if (!holdsFractions) {
      throw cellProblem(column, text, `could be ${scaled}% or ${amount}%. Add the % sign`);
    }
    column.note(`${column.label} holds fractions, so 1 is read as 100%.`);
    return scaled;
  };
};
