import {raw, sql, type Db} from '../../src/platform/db';

/** Every row, in every table and the job queue, whose text matches the case-insensitive `pattern`. */
export async function findRowsMatching(db: Db, pattern: string) {
  const tables = await db.all<{name: string}>(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname in ('public', 'graphile_worker') order by 1`);
  const allRows = tables
    .map(
      ({name}) =>
        `select '${name}' as table_name, to_jsonb(record)::text as content from ${name} record`,
    )
    .join(' union all ');
  return db.all<{tableName: string; content: string}>(sql`
    select * from (${raw(allRows)}) all_rows where content ~* ${pattern} order by 1, 2`);
}
