import type pg from 'pg';
import type {Sql} from 'sql-template-tag';
import type {LiveEvent} from '../live/events';
import {execute, explainFailure, isDeadlock} from './statements';

/** The pool or an open transaction. Rows come back with their column names in camelCase. */
export interface Db {
  all<Row>(query: Sql): Promise<Row[]>;
  first<Row>(query: Sql): Promise<Row | undefined>;
  /** For a statement that always gives a row. */
  one<Row>(query: Sql): Promise<Row>;
  /** Answers how many rows the statement touched. */
  run(query: Sql): Promise<number>;
  /** Goes out after the commit, and never if the transaction rolls back. */
  publish(event: LiveEvent): void;
}

export interface Database extends Db {
  /** Reruns `operation` after a deadlock, so it must have no side effect outside `tx`. */
  transaction<Result>(operation: (tx: Db) => Promise<Result>): Promise<Result>;
}

const MAX_TRANSACTION_ATTEMPTS = 3;

function wrapConnection(connection: pg.Pool | pg.PoolClient, publish: Db['publish']): Db {
  return {
    all: async <Row>(query: Sql) => (await execute<Row>(connection, query)).rows,
    first: async <Row>(query: Sql) => (await execute<Row>(connection, query)).rows[0],
    async one<Row>(query: Sql) {
      const [row] = (await execute<Row>(connection, query)).rows;
      if (!row) throw new Error(`Expected a row from: ${query.text}`);
      return row;
    },
    run: async query => (await execute(connection, query)).count,
    publish,
  };
}

export function createDatabase(pool: pg.Pool, publish: Db['publish']): Database {
  async function runTransaction<Result>(operation: (tx: Db) => Promise<Result>) {
    const client = await pool.connect().catch(explainFailure);
    const events: LiveEvent[] = [];
    let isBroken = false;
    try {
      await client.query('begin').catch(explainFailure);
      const result = await operation(wrapConnection(client, event => events.push(event)));
      const {command} = await client.query('commit').catch(explainFailure);
      // PostgreSQL turns COMMIT into ROLLBACK, without an error, after a failed statement.
      if (command !== 'COMMIT') throw new Error('`operation` resolved after a failed statement.');
      events.forEach(event => publish(event));
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (isBroken = true));
      throw error;
    } finally {
      client.release(isBroken);
    }
  }

  return {
    ...wrapConnection(pool, publish),
    async transaction(operation) {
      // An account deletion locks rows of every feature, so no single lock order can hold.
      for (let attempt = 1; ; attempt++) {
        try {
          return await runTransaction(operation);
        } catch (error) {
          if (!isDeadlock(error) || attempt === MAX_TRANSACTION_ATTEMPTS) throw error;
        }
      }
    },
  };
}
