import {raw, sql, type Db, type Sql} from '../../platform/db';

/** Redacts the notes on a driver's bag orders and inspections, which outlive the account. */
export async function redactRetainedRecords(
  tx: Db,
  driverId: string,
  redact: (text: string) => string,
) {
  const isOwnRow = sql`driver_id = ${driverId}`;

  async function redactColumn(table: string, column: string, condition: Sql) {
    const rows = await tx.all<{id: string; text: string}>(sql`
      select id, ${raw(column)} as text from ${raw(table)} where ${condition} and ${raw(column)} <> ''`);
    for (const {id, text} of rows) {
      const redacted = redact(text);
      if (redacted === text) continue;
      await tx.run(sql`update ${raw(table)} set ${raw(column)} = ${redacted} where id = ${id}`);
    }
  }

  await redactColumn('bag_orders', 'note', isOwnRow);
  await redactColumn('bag_orders', 'fulfiller_note', isOwnRow);
  await redactColumn(
    'defects',
    'resolution_note',
    sql`inspection_id in (select id from inspections where ${isOwnRow})`,
  );

  const inspections = await tx.all<{id: string; items: {note?: string | null}[]}>(sql`
    select id, items from inspections where ${isOwnRow} and items @? '$[*].note ? (@ != null)'`);
  for (const {id, items} of inspections) {
    const redactedItems = items.map(item => ({...item, note: item.note && redact(item.note)}));
    await tx.run(
      sql`update inspections set items = ${JSON.stringify(redactedItems)} where id = ${id}`,
    );
  }
}
