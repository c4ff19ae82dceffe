import {clipped} from '../text';
import {formatCell, hasValue} from './cell-text';
import {locateFields} from './headers';
import type {Sheet, TableRequest} from './table';

export const MAX_COLUMN_COUNT = 500;
const MAX_HEADER_LENGTH = 190;

/** Makes every header unique and non-empty, so that staff can map any column by its header. */
function buildHeaders(cells: unknown[]) {
  const texts = cells.map(cell => clipped(formatCell(cell), MAX_HEADER_LENGTH));
  const isDuplicate = (text: string, index: number) => texts.indexOf(text) < index;
  const headers = texts.map((text, index) => {
    if (!text) return `Column ${index + 1}`;
    return isDuplicate(text, index) ? `${text} (col ${index + 1})` : text;
  });
  return {headers, duplicates: texts.filter(isDuplicate)};
}

/** The row, on any sheet, with the most recognised headers. Ties go to the row with the most values. */
export function findHeaderRow(sheets: Sheet[], request: TableRequest) {
  const candidates = sheets.flatMap(sheet =>
    sheet.leadingRows.map((row, rowIndex) => {
      const cells = row.slice(0, MAX_COLUMN_COUNT);
      const {headers, duplicates} = buildHeaders(cells);
      const indexByField = locateFields(headers, request);
      // A single recognised header, such as "Week", is as likely to be part of a title.
      const fieldCount = indexByField.size > 1 ? indexByField.size : 0;
      const valueCount = cells.filter(hasValue).length;
      return {sheet, rowIndex, headers, duplicates, indexByField, fieldCount, valueCount};
    }),
  );
  return candidates.sort((a, b) => b.fieldCount - a.fieldCount || b.valueCount - a.valueCount)[0];
}
