import sql from 'sql-template-tag';
import type {Db} from './database';

/** Serializes the transactions that pass the same `keyParts`. The lock is held until `tx` ends. */
export async function acquireLock(tx: Db, ...keyParts: string[]): Promise<void> {
  await tx.run(sql`select pg_advisory_xact_lock(hashtextextended(${keyParts.join(':')}, 0))`);
}
