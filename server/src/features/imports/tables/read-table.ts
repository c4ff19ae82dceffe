import {clipped, tidied} from '../text';
import {locateFields} from './headers';
import {sheetsOf} from './sheets';
import type {Flaw, Sheet, Table, TableRequest} from './table';

const ROWS_SEARCHED_FOR_HEADERS = 30;
const MOST_COLUMNS = 500;
const HEADER_CHARS = 200;
const EXAMPLE_CHARS = 40;
const SPREADSHEET_DIGITS = 15;

/** A workbook's cell as a CSV file would hold it, so that both are read by the same rules. */
function textOf(cell: unknown): string {
  if (typeof cell === 'number') return String(Number(cell.toPrecision(SPREADSHEET_DIGITS)));
  if (!(cell instanceof Date)) return tidied(String(cell ?? ''));
  const stamp = new Date(Math.round(cell.getTime() / 1000) * 1000).toISOString();
  const [date, time] = [stamp.slice(0, 10), stamp.slice(11, 19)];
  // A bare time of day is stored as a moment of the spreadsheet's first day.
  return date < '1905' ? time : `${date} ${time}`;
}

const isFilled = (cell: unknown) => cell != null && textOf(cell) !== '';

/** The row that names the most fields, or else the first full one, on whichever sheet. */
function findHeaderRow(sheets: Sheet[], request: TableRequest) {
  const candidates = sheets.flatMap(sheet =>
    sheet.rows.slice(0, ROWS_SEARCHED_FOR_HEADERS).map((row, index) => {
      const cells = row.slice(0, MOST_COLUMNS);
      const headers = cells.map(
        (cell, place) => clipped(textOf(cell), HEADER_CHARS) || `Column ${place + 1}`,
      );
      const width = cells.filter(isFilled).length;
      const places = locateFields(headers, request);
      // One known word is as likely a title or an export's detail, such as "Week".
      return {sheet, index, headers, places, width, known: places.size > 1 ? places.size : 0};
    }),
  );
  return candidates.sort((one, other) => other.known - one.known || other.width - one.width)[0];
}

export async function readTable(request: TableRequest): Promise<Table | Flaw> {
  const {content, limits} = request;
  const sheets = await sheetsOf(Buffer.from(content), limits.importUnpackedBytes);
  if ('flaw' in sheets) return sheets;

  const headerRow = findHeaderRow(sheets, request);
  if (!headerRow) return {flaw: 'empty'};
  const {sheet, index, headers, places} = headerRow;
  const lines = sheet.rows.flatMap((cells, at) =>
    at > index && cells.some(isFilled) ? {row: at + 1, cells} : [],
  );
  if (lines.length === 0) return {flaw: 'empty'};
  if (lines.length > limits.importRows) return {flaw: 'tooManyRows'};

  const byField = (cells: unknown[]) =>
    Object.fromEntries([...places].map(([field, place]) => [field, textOf(cells[place])]));
  const rows: Table['rows'] = [];
  let chars = 0;
  for (const line of lines) {
    const cells = byField(line.cells);
    // A workbook stores a repeated text once, so its cells can add up to more than its size.
    chars += Object.values(cells).join('').length;
    if (chars > limits.importUnpackedBytes) return {flaw: 'tooLargeUnpacked'};
    // Cells past the last header mean that a value held the separator and pushed the rest along.
    const isShifted =
      Boolean(sheet.separator) && line.cells.slice(headers.length, MOST_COLUMNS).some(isFilled);
    rows.push({row: line.row, cells, isShifted});
  }

  const exampleAt = (place: number) =>
    clipped(textOf(lines.find(({cells}) => isFilled(cells[place]))?.cells[place]), EXAMPLE_CHARS);
  return {
    separator: sheet.separator,
    headers: [...new Set(headers)].map(name => ({name, example: exampleAt(headers.indexOf(name))})),
    headerOf: byField(headers),
    rows,
  };
}
