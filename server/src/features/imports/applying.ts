import {randomUUID} from 'node:crypto';
import {limits, formatNumber} from '@vanside/contract';
import {limitAsync} from 'es-toolkit';
import type {LinkCaller} from '../../platform/caller';
import {acquireLock, type Database, type Db} from '../../platform/db';
import {tooLarge} from '../../platform/errors';
import {dateIn} from '../../platform/fleet-time';
import type {Services} from '../../platform/services';
import {batchEntries} from './entries';
import {recordImport} from './history';
import type {Entry, ImportContext, Importer} from './importer';
import {countRows} from './judging';

const MAX_CONCURRENT_IMPORTS = 3;

/**
 * An import holds its connection while it parses a file or waits for a lock. The excess imports
 * queue without one, so that they cannot exhaust the pool.
 */
export const runImportTransaction = limitAsync(
  <Result>(db: Database, operation: (tx: Db) => Promise<Result>) => db.transaction(operation),
  MAX_CONCURRENT_IMPORTS,
);

/** Serializes a fleet's imports of one `kind`, so that each is validated against the last. */
export const lockImports = (tx: Db, fleetId: string, kind: Importer['kind']) =>
  acquireLock(tx, 'import', kind, fleetId);

/** Judges the entries against the data as it now stands, writes them and records the import. */
export async function applyEntries(
  id: string,
  importer: Importer,
  entries: Entry[],
  context: ImportContext,
) {
  await lockImports(context.db, context.caller.fleetId, importer.kind);
  const {rows, write} = await importer.judge(entries, context);
  await write();
  await recordImport(context, {id, kind: importer.kind, rows});
  return rows;
}

/** Answers a link route: the batch goes through the same rules as a file, and is applied at once. */
export async function applyBatch(
  importer: Importer,
  {caller, body, now}: {caller: LinkCaller; body: {items: unknown[]}; now: Date},
  {db, settings}: Services,
) {
  if (body.items.length > limits.linkBatchRows) {
    throw tooLarge(`A batch can have at most ${formatNumber(limits.linkBatchRows)} rows.`);
  }
  const id = randomUUID();
  const entries = await batchEntries(body.items, importer.columns);
  const rows = await runImportTransaction(db, tx =>
    applyEntries(id, importer, entries, {
      db: tx,
      isApplying: true,
      caller,
      settings,
      now,
      today: dateIn(caller.timezone, now),
      options: {},
      matches: [],
      hasColumn: () => false,
    }),
  );
  return {id, counts: countRows(rows), rows};
}
