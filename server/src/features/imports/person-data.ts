import {containing, sql, type Db, type Sql} from '../../platform/db';

const LOCAL_DIGITS = 7;

interface Identity {
  fleetId: string;
  name: string;
  phone: string | null;
  externalId: string | null;
  payrollId: string | null;
}

/**
 * Deletes every import row that may identify `personId`. Call it before the `people` row is
 * anonymised. Matching is by substring, because a file can spell a name in any way.
 */
export async function deleteImportedPersonData(tx: Db, personId: string): Promise<void> {
  const {fleetId, name, phone, externalId, payrollId} = await tx.one<Identity>(sql`
    select fleet_id, name, phone, external_id, payroll_id from people where id = ${personId}`);
  const patterns = [...name.split(/[\s,-]+/), externalId, payrollId].flatMap(term =>
    term && term.length > 1 ? containing(term) : [],
  );
  const phonePattern = phone && containing(phone.slice(-LOCAL_DIGITS));
  const buildMatchCondition = (text: Sql) => sql`(
    unaccent(${text}) ilike any(select unaccent(term) from unnest(${patterns}::text[]) term)
    or regexp_replace(${text}, '[^0-9]', '', 'g') like ${phonePattern})`;

  await tx.run(sql`delete from import_uploads where fleet_id = ${fleetId}`);
  await tx.run(
    sql`delete from import_matches where fleet_id = ${fleetId} and driver_id = ${personId}`,
  );
  await tx.run(sql`
    delete from import_problems where fleet_id = ${fleetId}
      and (driver_id = ${personId} or ${buildMatchCondition(sql`concat(title, ' ', problem)`)})`);
  await tx.run(sql`
    update imports set file_name = 'A file'
    where fleet_id = ${fleetId} and ${buildMatchCondition(sql`file_name`)}`);
}
