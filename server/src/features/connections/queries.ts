import {
  RECENT_SAFETY_EVENT_DAYS,
  addDays,
  hasWebhookFailures,
  type Connections,
  type ImportKind,
} from '@vanside/contract';
import {sql, type Db} from '../../platform/db';
import {listRecords} from '../imports';
import {listLinkKeys} from '../link-keys';
import {findLatestExport} from '../payroll';
import {listWebhooks} from '../webhooks';

async function findLastImport(db: Db, fleetId: string, kind: ImportKind) {
  const {items} = await listRecords(db, fleetId, {kind, limit: 1});
  return items[0] ?? null;
}

function countDrivers(db: Db, fleetId: string) {
  return db.one<
    Record<'driverCount' | 'missingExternalIdCount' | 'missingPayrollIdCount', number>
  >(sql`
    select count(*) as driver_count,
      count(*) filter (where external_id is null) as missing_external_id_count,
      count(*) filter (where payroll_id is null) as missing_payroll_id_count
    from people where fleet_id = ${fleetId} and role = 'Driver' and active`);
}

function countRoutes(db: Db, fleetId: string, today: string) {
  return db.one<{todayRouteCount: number; tomorrowRouteCount: number}>(sql`
    select count(*) filter (where date = ${today}) as today_route_count,
      count(*) filter (where date > ${today}) as tomorrow_route_count
    from assignments where fleet_id = ${fleetId} and date between ${today} and ${addDays(today, 1)}`);
}

function countRecentSafetyEvents(db: Db, fleetId: string, today: string) {
  return db.one<Omit<Connections['safety'], 'lastImport'>>(sql`
    select count(*) as recent_event_count, count(clip_key) as recent_clip_count,
      count(clip_error) as failed_clip_count
    from safety_events
    where fleet_id = ${fleetId} and date > ${addDays(today, -RECENT_SAFETY_EVENT_DAYS)}`);
}

function findLatestScoreWeek(db: Db, fleetId: string) {
  return db.first<Connections['scorecard']['latestWeek']>(sql`
    select week_start, count(overall) as published_count,
      count(*) filter (where overall is null) as incomplete_count
    from weekly_scores
    where fleet_id = ${fleetId}
      and week_start = (select max(week_start) from weekly_scores where fleet_id = ${fleetId})
    group by week_start`);
}

// The queries run in sequence, so that one request holds one pooled connection at a time.
export async function getConnections(db: Db, fleetId: string, today: string): Promise<Connections> {
  const drivers = await countDrivers(db, fleetId);
  const linkKeys = await listLinkKeys(db, fleetId);
  const webhooks = await listWebhooks(db, fleetId);
  return {
    driverCount: drivers.driverCount,
    routing: {
      lastImport: await findLastImport(db, fleetId, 'routes'),
      lastRosterImport: await findLastImport(db, fleetId, 'roster'),
      missingExternalIdCount: drivers.missingExternalIdCount,
      ...(await countRoutes(db, fleetId, today)),
    },
    payroll: {
      lastExport: (await findLatestExport(db, fleetId)) ?? null,
      missingPayrollIdCount: drivers.missingPayrollIdCount,
    },
    safety: {
      lastImport: await findLastImport(db, fleetId, 'safety-events'),
      ...(await countRecentSafetyEvents(db, fleetId, today)),
    },
    scorecard: {
      lastImport: await findLastImport(db, fleetId, 'scores'),
      latestWeek: (await findLatestScoreWeek(db, fleetId)) ?? null,
    },
    keyCount: linkKeys.length,
    webhookCount: webhooks.length,
    failingWebhookCount: webhooks.filter(hasWebhookFailures).length,
  };
}
