import type {Page} from '@vanside/contract';
import pg from 'pg';
import sql, {empty, join, raw, type Sql} from 'sql-template-tag';
import {invalid} from '../errors';
import type {Db} from './database';

export interface PageQuery {
  limit: number;
  cursor?: string;
}

interface Order<Row> {
  /** Selected fields that are never null and together tell rows apart. An index should match. */
  by: (keyof Row & string)[];
  direction?: 'asc' | 'desc';
}

const DATA_EXCEPTION = '22';

const snakeCase = (name: string) => name.replace(/[A-Z]/g, capital => `_${capital.toLowerCase()}`);
const badCursor = () => invalid("That cursor isn't from this list.", 'cursor');

function readCursor(cursor: string, length: number): string[] {
  const values = new URLSearchParams(Buffer.from(cursor, 'base64url').toString()).getAll('');
  if (values.length !== length) throw badCursor();
  return values;
}

function writeCursor(values: unknown[]): string {
  const pairs = values.map((value): [string, string] => ['', String(value)]);
  return Buffer.from(new URLSearchParams(pairs).toString()).toString('base64url');
}

/** One page of a `select` that has no order or limit of its own, newest first unless told. */
export async function selectPage<Row>(
  db: Db,
  select: Sql,
  {limit, cursor}: PageQuery,
  {by, direction = 'desc'}: Order<Row>,
): Promise<Page<Row>> {
  const columns = by.map(snakeCase);
  const beyond = raw(direction === 'desc' ? '<' : '>');
  const afterCursor = cursor
    ? sql`where (${raw(columns.join())}) ${beyond} (${join(readCursor(cursor, by.length))})`
    : empty;
  const order = raw(columns.map(column => `${column} ${direction}`).join());

  const rows = await db
    .all<Row>(
      sql`select * from (${select}) page ${afterCursor} order by ${order} limit ${limit + 1}`,
    )
    .catch((error: unknown) => {
      const isBadValue =
        error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION);
      throw cursor && isBadValue ? badCursor() : error;
    });

  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return {items, nextCursor: last ? writeCursor(by.map(field => last[field])) : null};
}
