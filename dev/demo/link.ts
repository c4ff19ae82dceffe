import {
  WEBHOOK_EVENT_TYPES,
  addDays,
  daysBetween,
  weekStartOf,
  type ImportKind,
} from '@vanside/contract';
import {recordChanges} from '../../server/src/features/change-log';
import {saveLatestExport} from '../../server/src/features/payroll';
import {sql, type Db} from '../../server/src/platform/db';
import {hashToken} from '../../server/src/platform/secrets';
import type {Settings} from '../../server/src/platform/settings';
import {
  EMPLOYER_FLEET_NAME,
  EMPLOYER_SYSTEMS,
  EMPLOYER_WEBHOOK_ID,
  deriveEmployerKey,
  getEmployerHost,
  type EmployerSystemName,
} from '../employer/config';
import type {DemoFleet, DemoSeed} from './fleet';
import {seedPayroll} from './payroll';

const SETUP_DAY = -26;

/** Returns the key's id. A revoked key is restored, so that the simulator works after a restart. */
async function upsertKey(tx: Db, fleet: DemoFleet, settings: Settings, name: EmployerSystemName) {
  const key = deriveEmployerKey(settings, name);
  const existing = await tx.first<{id: string}>(
    sql`update link_keys set revoked_at = null where key_hash = ${hashToken(key)} returning id`,
  );
  if (existing) return existing.id;

  const createdAt = fleet.at(SETUP_DAY, '14:00');
  const {id} = await tx.one<{id: string}>(sql`
    insert into link_keys (fleet_id, name, key_hash, key_suffix, scopes, created_at)
    values (${fleet.fleetId}, ${name}, ${hashToken(key)}, ${key.slice(-4)}, ${EMPLOYER_SYSTEMS[name]}, ${createdAt})
    returning id`);
  await recordChanges(tx, fleet.dispatcher, [{action: 'key.created', keyId: id}], createdAt);
  return id;
}

interface DemoBatch {
  kind: ImportKind;
  keyId: string;
  rowCount: number;
  appliedAt: Date;
}

/** Adds an import history record, unless the key already has one of that kind on that date. */
async function insertBatch(
  tx: Db,
  {fleetId, timezone}: DemoFleet,
  {kind, keyId, rowCount, appliedAt}: DemoBatch,
) {
  const counts = {new: rowCount, changed: 0, unchanged: 0, incomplete: 0, problem: 0};
  await tx.run(sql`
    insert into imports (id, fleet_id, kind, link_key_id, counts, applied_at)
    select gen_random_uuid(), ${fleetId}, ${kind}, ${keyId}, ${counts}, ${appliedAt}
    where not exists (
      select from imports where link_key_id = ${keyId} and kind = ${kind}
        and applied_at >= date_trunc('day', ${appliedAt}::timestamptz, ${timezone}))`);
  await tx.run(
    sql`update link_keys set last_used_at = greatest(last_used_at, ${appliedAt}) where id = ${keyId}`,
  );
}

async function upsertWebhook(tx: Db, {fleetId, at}: DemoFleet, {port}: Settings) {
  const url = `http://${getEmployerHost(port)}/dev/employer/webhooks`;
  const updatedCount = await tx.run(
    sql`update webhooks set url = ${url} where id = ${EMPLOYER_WEBHOOK_ID}`,
  );
  if (updatedCount > 0) return;

  await tx.run(sql`
    insert into webhooks (id, fleet_id, url, events, created_at)
    values (${EMPLOYER_WEBHOOK_ID}, ${fleetId}, ${url}, ${WEBHOOK_EVENT_TYPES}, ${at(SETUP_DAY, '14:20')})`);
  // One delivery per seeded absence. The oldest has failed, so that there is something to resend.
  await tx.run(sql`
    insert into webhook_deliveries (webhook_id, person_id, type, data, status, attempt_count,
      response_status, last_attempt_at, created_at)
    select ${EMPLOYER_WEBHOOK_ID}, driver_id,
      case type when 'CallOut' then 'call_out.made' else 'time_off.decided' end,
      case type when 'CallOut' then jsonb_build_object('requestId', id, 'date', start_date)
        else jsonb_build_object('requestId', id, 'status', status, 'startDate', start_date, 'endDate', end_date) end,
      'delivered', 1, 204, coalesce(decided_at, created_at), coalesce(decided_at, created_at)
    from hr_requests
    where id in (select id from absences where fleet_id = ${fleetId}) and created_at > ${at(SETUP_DAY, '14:20')}`);
  await tx.run(sql`
    update webhook_deliveries set status = 'failed', attempt_count = 10, response_status = 503,
      error = 'http_status', last_attempt_at = created_at + interval '1 day'
    where id = (select id from webhook_deliveries where webhook_id = ${EMPLOYER_WEBHOOK_ID}
      order by created_at limit 1)`);
}

export const seedLink: DemoSeed = async (fleet, {db, settings}) => {
  if (fleet.name !== EMPLOYER_FLEET_NAME) return;
  const {fleetId, today, drivers, at} = fleet;
  const weekStart = weekStartOf(today);
  const weekStartDay = daysBetween(today, weekStart);

  await db.transaction(async tx => {
    const plannerKeyId = await upsertKey(tx, fleet, settings, 'Route planner');
    const cameraKeyId = await upsertKey(tx, fleet, settings, 'Camera provider');
    const officeKeyId = await upsertKey(tx, fleet, settings, 'Back office');
    const batches: DemoBatch[] = [
      {
        kind: 'roster',
        keyId: plannerKeyId,
        rowCount: drivers.length - 2,
        appliedAt: at(SETUP_DAY, '14:05'),
      },
      {kind: 'routes', keyId: plannerKeyId, rowCount: 20, appliedAt: at(-1, '07:10')},
      {kind: 'routes', keyId: plannerKeyId, rowCount: 17, appliedAt: at(0, '07:10')},
      {kind: 'safety-events', keyId: cameraKeyId, rowCount: 2, appliedAt: at(-1, '19:30')},
      {
        kind: 'scores',
        keyId: officeKeyId,
        rowCount: drivers.length - 1,
        appliedAt: at(weekStartDay, '18:00'),
      },
    ];
    for (const batch of batches) await insertBatch(tx, fleet, batch);

    await seedPayroll(tx, fleet);
    const lastWeek = {from: addDays(weekStart, -7), to: addDays(weekStart, -1)};
    await saveLatestExport(tx, {fleetId, keyId: officeKeyId}, lastWeek, at(weekStartDay, '18:00'));
    await upsertWebhook(tx, fleet, settings);
  });
};
