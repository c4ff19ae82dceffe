import {MEGABYTE, MINUTE_MS, SECOND_MS, limits, formatNumber} from '@vanside/contract';
import Tinypool from 'tinypool';
import {SHEET_READER} from '../../../paths';
import {invalid, tooLarge, wrongType, type Refusal} from '../../../platform/errors';
import type {Logger} from '../../../platform/log';
import type {Flaw, Table, TableRequest} from './table';

export {headerKey} from './headers';
export type {Table} from './table';

const READING_MS = 45 * SECOND_MS;

// Reading a big file takes seconds without a pause, and a crafted workbook takes all the memory it
// can get. In a process of its own, neither touches other requests.
const readers = new Tinypool({
  filename: SHEET_READER,
  runtime: 'child_process',
  serialization: 'advanced',
  execArgv: [...process.execArgv, '--max-old-space-size=1024'],
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 15 * MINUTE_MS,
});

// Tinypool emits 'error' when an idle child process dies, which would crash the server if
// unhandled. The pool starts a new process for the next file.
readers.on('error', () => undefined);

const REFUSALS: Record<Flaw['flaw'], (row?: number) => Refusal> = {
  wrongType: () => wrongType("That isn't a CSV or .xlsx file. Save it as one and try again."),
  damaged: () => invalid("That file can't be read. Export it again as CSV or .xlsx.", 'file'),
  openQuote: row => invalid(`Row ${row} has a quotation mark that is never closed.`, 'file'),
  empty: () => invalid('That file has no rows under its column names.', 'file'),
  tooManyRows: () =>
    tooLarge(`An import can have at most ${formatNumber(limits.importRows)} rows.`),
  tooLargeUnpacked: () =>
    tooLarge(`A workbook can be at most ${limits.importUnpackedBytes / MEGABYTE} MB unpacked.`),
};

export async function tableOf(request: Omit<TableRequest, 'limits'>, log: Logger): Promise<Table> {
  const outcome = (await readers
    .run({...request, limits}, {signal: AbortSignal.timeout(READING_MS)})
    .catch((cause: Error): Flaw => {
      log.warn({cause: cause.name}, 'import file unreadable');
      return {flaw: 'damaged'};
    })) as Table | Flaw;
  if ('flaw' in outcome) throw REFUSALS[outcome.flaw](outcome.row);
  return outcome;
}
