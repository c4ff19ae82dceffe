import pg from 'pg';
import type {Sql} from 'sql-template-tag';
import {unavailable} from '../errors';

interface Statement {
  name: string;
  text: string;
  fieldNames?: string[];
}

// Each distinct text is prepared once on each connection. Lists of values therefore travel as one
// array parameter, which keeps the number of texts bounded.
const statements = new Map<string, Statement>();

function statementFor(text: string): Statement {
  let statement = statements.get(text);
  if (!statement) statements.set(text, (statement = {name: `s${statements.size}`, text}));
  return statement;
}

const camelCase = (name: string) => name.replace(/_(.)/g, (_, next: string) => next.toUpperCase());

// Lost connections, deadlocks, exhausted resources and shutdowns: all worth the caller's retry.
const PASSING_FAULT = /^(08|40|53|55|57)/;

export function explainFailure(error: unknown): never {
  const isOurMistake = error instanceof pg.DatabaseError && !PASSING_FAULT.test(error.code ?? '');
  throw isOurMistake ? error : unavailable(error);
}

const DEADLOCK_DETECTED = '40P01';

/** `error` is what `execute` threw. */
export const isDeadlock = (error: unknown) =>
  error instanceof Error &&
  error.cause instanceof pg.DatabaseError &&
  error.cause.code === DEADLOCK_DETECTED;

export async function execute<Row>(connection: pg.Pool | pg.PoolClient, query: Sql) {
  const statement = statementFor(query.text);
  const {name, text} = statement;
  const result = await connection
    .query<unknown[]>({name, text, values: query.values, rowMode: 'array'})
    .catch(explainFailure);
  const fieldNames = (statement.fieldNames ??= result.fields.map(field => camelCase(field.name)));
  const rows = result.rows.map(values => {
    const row: Record<string, unknown> = {};
    fieldNames.forEach((fieldName, index) => (row[fieldName] = values[index]));
    return row as Row;
  });
  return {rows, count: result.rowCount ?? 0};
}

/** Whether a statement failed on this unique, exclusion or check constraint. */
export const violates = (error: unknown, constraint: string) =>
  error instanceof pg.DatabaseError && error.constraint === constraint;

/** A LIKE pattern that finds this text anywhere, with no character in it acting as a wildcard. */
export const containing = (text: string) => `%${text.replace(/[\\%_]/g, '\\$&')}%`;
