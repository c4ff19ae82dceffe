import {object} from 'yup';
import {createDatabase, openPool, type Db} from '../platform/db';
import {migrate} from '../platform/db/migrate';
import {createRelaySender} from '../platform/live/relay';
import {databaseUrlSetting, readEnvironment} from '../platform/settings';

/** Connects to DATABASE_URL, migrates it, and runs `operation` in one transaction. */
export async function runInTransaction<Result>(operation: (tx: Db, now: Date) => Promise<Result>) {
  const {DATABASE_URL} = readEnvironment(object({DATABASE_URL: databaseUrlSetting}), process.env);
  const pool = openPool(DATABASE_URL, 2);
  // Publishing through the relay lets running servers update their open sockets at once.
  const relay = createRelaySender(pool);
  try {
    await migrate(pool);
    const db = createDatabase(pool, event => relay.send(event));
    return await db.transaction(tx => operation(tx, new Date()));
  } finally {
    await relay.close();
    await pool.end();
  }
}
