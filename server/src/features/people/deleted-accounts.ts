import {sql, type Db} from '../../platform/db';
import {keyedHash} from '../../platform/secrets';

interface Identity {
  phone?: string | null;
  externalId?: string | null;
}

function marksOf(secret: string, {phone, externalId}: Identity): string[] {
  return Object.entries({phone, externalId}).flatMap(([field, value]) =>
    value ? [keyedHash(secret, `deleted ${field}`, value)] : [],
  );
}

export async function rememberDeletedAccount(
  tx: Db,
  secret: string,
  person: Identity & {fleetId: string},
) {
  await tx.run(sql`
    insert into deleted_accounts (fleet_id, mark)
    select ${person.fleetId}, unnest(${marksOf(secret, person)}::text[]) on conflict do nothing`);
}

/** A test of whether a number or an outside id belonged to a deleted account of this fleet. */
export async function loadDeletedAccounts(db: Db, secret: string, fleetId: string) {
  const rows = await db.all<{mark: string}>(
    sql`select mark from deleted_accounts where fleet_id = ${fleetId}`,
  );
  const marks = new Set(rows.map(({mark}) => mark));
  return (identity: Identity) => marksOf(secret, identity).some(mark => marks.has(mark));
}
