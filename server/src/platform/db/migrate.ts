import {runMigrations} from 'graphile-worker';
import {runner} from 'node-pg-migrate';
import type pg from 'pg';
import {MIGRATIONS_DIR} from '../../paths';

/** Brings the schema up to date. Processes that start together take turns. */
export async function migrate(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('vanside migrations'))`);
    await runMigrations({pgPool: pool});
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIR,
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      noLock: true,
      log: () => undefined,
    });
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}
