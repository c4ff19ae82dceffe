import {clipped} from '../text';
import {formatCell, hasValue} from './cell-text';
import {MAX_COLUMN_COUNT, findHeaderRow} from './header-row';
import {readSheets} from './sheets';
import type {Flaw, Table, TableRequest} from './table';

const MAX_EXAMPLE_LENGTH = 40;
const SUMMARY_LABEL = /^((grand |sub)?totals?|averages?):?$/i;

const isSummaryRow = (cells: unknown[]) => SUMMARY_LABEL.test(formatCell(cells.find(hasValue)));

/** The rows after the header row, except empty rows, summary rows and repeats of the header row. */
function selectDataRows(rows: unknown[][], headerRowIndex: number) {
  const headerTexts = (rows[headerRowIndex] ?? []).map(formatCell);
  const isHeaderRow = (cells: unknown[]) =>
    headerTexts.every((text, index) => text === formatCell(cells[index]));
  return rows.flatMap((cells, index) => {
    const isDataRow =
      index > headerRowIndex && cells.some(hasValue) && !isSummaryRow(cells) && !isHeaderRow(cells);
    return isDataRow ? {row: index + 1, cells} : [];
  });
}

export async function readTable(request: TableRequest): Promise<Table | Flaw> {
  const {content, limits} = request;
  const sheets = await readSheets(Buffer.from(content), limits.importUnpackedBytes);
  if ('flaw' in sheets) return sheets;

  const headerRow = findHeaderRow(sheets, request);
  if (!headerRow) return {flaw: 'empty'};
  const {sheet, rowIndex, headers, duplicates, indexByField} = headerRow;

  const allRows = sheet.readAllRows();
  if ('flaw' in allRows) return allRows;
  const dataRows = selectDataRows(allRows, rowIndex);
  if (dataRows.length === 0) return {flaw: 'empty'};
  if (dataRows.length > limits.importRows) return {flaw: 'tooManyRows'};

  const pickFields = (cells: unknown[]) =>
    Object.fromEntries(
      [...indexByField].map(([field, index]) => [field, formatCell(cells[index])]),
    );

  const rows: Table['rows'] = [];
  let charCount = 0;
  for (const {row, cells} of dataRows) {
    const fields = pickFields(cells);
    // A workbook stores a repeated string once, so its cells can exceed its uncompressed size.
    charCount += Object.values(fields).join('').length;
    if (charCount > limits.importUnpackedBytes) return {flaw: 'tooLargeUnpacked'};
    // In a CSV file, a value after the last header means that a cell has an unquoted separator.
    const isShifted =
      Boolean(sheet.separator) && cells.slice(headers.length, MAX_COLUMN_COUNT).some(hasValue);
    rows.push({row, cells: fields, isShifted});
  }

  function getExample(columnIndex: number) {
    const cell = dataRows.find(({cells}) => hasValue(cells[columnIndex]))?.cells[columnIndex];
    return clipped(formatCell(cell), MAX_EXAMPLE_LENGTH);
  }

  const headerByField = pickFields(headers);
  return {
    separator: sheet.separator,
    headers: headers.map((name, index) => ({name, example: getExample(index)})),
    headerOf: headerByField,
    duplicateHeaders: Object.values(headerByField).filter(header => duplicates.includes(header)),
    rows,
  };
}
