import type {
  SafetyEvent,
  SafetyEventDetail,
  SafetyEventQuery,
  SafetySummary,
} from '@vanside/contract';
import {inScope, type Caller, type FleetScope} from '../../platform/caller';
import {empty, selectPage, sql, type Db} from '../../platform/db';

/** An event as selected, before its `clipKey` is replaced by a signed `videoUrl`. */
type Unsigned<Event> = Omit<Event, 'videoUrl' | 'videoUrlExpiresAt'> & {clipKey: string | null};

const eventColumns = sql`
  event.id, event.driver_id, event.external_id, event.type, event.description, event.occurred_at,
  event.date, event.severity, event.affects_score, event.state, event.reviewed_at,
  event.disputed_at, event.upheld_at, event.dismissed_at, event.clip_key,
  (select name from people where id = event.driver_id) as driver_name`;

export async function listEvents(db: Db, caller: Caller, query: SafetyEventQuery) {
  const {driverId, severity, state, weekStart, disputesFirst} = query;
  const select = sql`
    select ${eventColumns} from safety_events event
    where ${inScope(caller, 'event', driverId)}
      ${severity ? sql`and severity = ${severity}` : empty}
      ${state ? sql`and state = ${state}` : empty}
      ${weekStart ? sql`and date between ${weekStart} and ${weekStart}::date + 6` : empty}`;
  if (!disputesFirst) {
    return selectPage<Unsigned<SafetyEvent>>(db, select, query, {by: ['occurredAt', 'id']});
  }

  const withSortKey = sql`select *, state = 'Disputed' as is_disputed from (${select}) event`;
  const page = await selectPage<Unsigned<SafetyEvent> & {isDisputed: boolean}>(
    db,
    withSortKey,
    query,
    {by: ['isDisputed', 'occurredAt', 'id']},
  );
  return {...page, items: page.items.map(({isDisputed, ...event}) => event)};
}

export function findEventDetail(db: Db, caller: Caller, eventId: string) {
  return db.first<Unsigned<SafetyEventDetail>>(sql`
    select ${eventColumns}, clip_offset_seconds, dispute_reason, decision_comment,
      clip_url is not null as is_clip_pending,
      ${caller.role === 'Driver' ? sql`null` : sql`clip_error`} as clip_error,
      (select name from people where id = event.decider_id) as decider_name,
      assignment.route_code, assignment.van_id,
      (select json_build_object(
          'overall', overall, 'safetyEvents', safety_events, 'safetySource', safety_source)
        from weekly_scores
        where driver_id = event.driver_id and overall is not null
          and week_start = event.date - extract(dow from event.date)::integer) as score
    from safety_events event
    left join assignments assignment
      on assignment.driver_id = event.driver_id and assignment.date = event.date
    where event.id = ${eventId} and ${inScope(caller, 'event')}`);
}

export function findEventByExternalId(db: Db, {fleetId}: FleetScope, externalId: string) {
  return db.first<{id: string}>(sql`
    select id from safety_events where fleet_id = ${fleetId} and external_id = ${externalId}`);
}

export function getSummary(db: Db, caller: Caller) {
  return db.one<SafetySummary>(sql`
    select count(*) filter (where reviewed_at is null) as unreviewed_count,
      max(date) as last_event_date
    from safety_events event where ${inScope(caller, 'event')} and dismissed_at is null`);
}

export function countDisputes(db: Db, caller: Caller) {
  return db.one<{count: number}>(sql`
    select count(*) from safety_events event
    where ${inScope(caller, 'event')} and state = 'Disputed'`);
}
