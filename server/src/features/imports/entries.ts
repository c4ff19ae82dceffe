import type {DateOrder, OfferedOptions} from '@vanside/contract';
import {memoize} from 'es-toolkit';
import {ValidationError} from 'yup';
import type {FileColumn} from './cells';
import type {Column, Columns, Entry} from './importer';
import {mapInChunks} from './map-in-chunks';
import {RowProblem, orProblem} from './problems';
import type {Table} from './tables';
import {quoted} from './text';

const UNKNOWN = /^(|[-–—]+|coming soon|missing|no data|#?n\/a|null)$/i;
const CELL_CHARS = 2_000;

export const columnsIn = (source: 'file' | 'batch', columns: Columns) =>
  Object.entries(columns).filter(([, {only = source}]) => only === source);

function checked({rule}: Column, value: unknown, asWritten: unknown): unknown {
  try {
    return rule.validateSync(value, {disableStackTrace: true});
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new RowProblem(`${error.message} This row has ${quoted(String(asWritten))}.`);
  }
}

function entryOf(row: number, outcomes: [field: string, outcome: unknown][]): Entry {
  const entry: Entry = {row, fields: {}};
  for (const [field, outcome] of outcomes) {
    if (outcome instanceof RowProblem) entry.problem ??= outcome.message;
    else if (outcome !== undefined) entry.fields[field] = outcome;
  }
  return entry;
}

function sentValue(column: Column, sent: unknown): unknown {
  if (sent == null) return column.rule.spec.nullable ? sent : undefined;
  if (typeof sent === 'object') throw new RowProblem(`${column.label} must be a single value.`);
  return checked(column, sent, sent);
}

export function batchEntries(items: unknown[], columns: Columns): Promise<Entry[]> {
  const batchColumns = columnsIn('batch', columns);
  return mapInChunks(items, (item, index) => {
    if (typeof item !== 'object' || item === null || Array.isArray(item)) {
      return {row: index + 1, fields: {}, problem: 'A row must be a JSON object.'};
    }
    return entryOf(
      index + 1,
      batchColumns.map(([field, column]) => [
        field,
        orProblem(() => sentValue(column, Reflect.get(item, field))),
      ]),
    );
  });
}

function createCellParser(column: Column, fileColumn: FileColumn) {
  const read = column.read?.(fileColumn) ?? String;
  return memoize((text: string) =>
    orProblem(() => {
      if (text.length > CELL_CHARS) throw new RowProblem(`${column.label} is too long.`);
      const value = UNKNOWN.test(text) ? undefined : read(text);
      return value === undefined ? value : checked(column, value, text);
    }),
  );
}

interface Reading extends Pick<FileColumn, 'timezone' | 'today'> {
  dateOrder?: DateOrder;
}

/** The file's rows, with what staff should be told or asked about how they were read. */
export async function fileEntries(table: Table, columns: Columns, {dateOrder, ...fleet}: Reading) {
  const notes = new Set<string>();
  const options: OfferedOptions = {};
  const readers = Object.entries(columns)
    .filter(([field]) => field in table.headerOf)
    .map(([field, column]) => ({
      field,
      parseCell: createCellParser(column, {
        ...fleet,
        label: column.label,
        texts: table.rows.map(({cells}) => cells[field] ?? ''),
        separator: table.separator,
        note: text => void notes.add(text),
        askDateOrder() {
          options.dateOrder = dateOrder ?? null;
          return dateOrder;
        },
      }),
    }));

  const entries = await mapInChunks(table.rows, ({row, cells, isShifted}) => {
    const entry = entryOf(
      row,
      readers.map(({field, parseCell}) => [field, parseCell(cells[field] ?? '')]),
    );
    if (!isShifted) return entry;
    const problem = `This row has more cells than there are columns. Put quotation marks round any value that holds “${table.separator}”.`;
    return {...entry, problem};
  });
  return {entries, options, notes: [...notes]};
}
