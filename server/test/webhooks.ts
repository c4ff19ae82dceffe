import {sql, type Db} from '../src/platform/db';

/** Subscribes a fleet to some events, and answers with a way to list those queued about a person. */
export async function watchWebhooks(db: Db, fleetId: string, events: string[], url: string) {
  await db.run(
    sql`insert into webhooks (fleet_id, url, events) values (${fleetId}, ${url}, ${events})`,
  );
  return ({id}: {id: string}) =>
    db.all(
      sql`select type, data from webhook_deliveries where person_id = ${id} order by created_at`,
    );
}
