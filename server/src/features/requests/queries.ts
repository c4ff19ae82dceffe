import type {
  HrRequest,
  NewRequest,
  RequestDecision,
  RequestInContext,
  RouteQuery,
  RouteResponse,
  routes,
} from '@vanside/contract';
import {inScope, type Caller} from '../../platform/caller';
import {empty, selectPage, sql, type Db} from '../../platform/db';

const requestColumns = sql`
  request.id, request.driver_id, request.type, request.start_date, request.end_date, request.reason,
  request.status, request.reviewer_id, request.reviewer_comment,
  request.created_at, request.decided_at, request.cancelled_at,
  (select name from people where id = request.driver_id) as driver_name,
  (select name from people where id = request.reviewer_id) as reviewer_name`;

const othersOff = sql`(
  select coalesce(json_agg(json_build_object(
      'id', other.id, 'driverId', driver.id, 'driverName', driver.name, 'type', other.type,
      'status', other.status, 'startDate', other.start_date, 'endDate', other.end_date
    ) order by other.start_date, driver.name), '[]')
  from hr_requests other
  join people driver on driver.id = other.driver_id and driver.fleet_id = request.fleet_id
  where request.urgency > 0 and other.fleet_id = request.fleet_id
    and other.driver_id <> request.driver_id and driver.active
    and other.status <> 'Denied' and other.cancelled_at is null
    and other.start_date <= coalesce(request.end_date, request.start_date)
    and coalesce(other.end_date, other.start_date) >= request.start_date)`;

const selectInContext = (caller: Caller) => sql`
  select ${requestColumns}, request.urgency, ${caller.role === 'HR' ? othersOff : sql`'[]'::json`} as others_off
  from hr_requests request where ${inScope(caller, 'request')}`;

export function listRequests(
  db: Db,
  caller: Caller,
  query: RouteQuery<typeof routes.listRequests>,
) {
  return selectPage<HrRequest>(
    db,
    sql`select ${requestColumns} from hr_requests request where ${inScope(caller, 'request', query.driverId)}`,
    query,
    {by: ['createdAt', 'id']},
  );
}

export function listApprovals(
  db: Db,
  caller: Caller,
  query: RouteQuery<typeof routes.listApprovals>,
) {
  return selectPage<RequestInContext>(
    db,
    sql`${selectInContext(caller)} ${query.type ? sql`and request.type = ${query.type}` : empty}`,
    query,
    {by: ['urgency', 'createdAt', 'id']},
  );
}

export function countApprovals(db: Db, caller: Caller) {
  return db.one<RouteResponse<typeof routes.countApprovals>>(sql`
    select count(*) as total,
      count(*) filter (where type = 'TimeOff') as time_off,
      count(*) filter (where type = 'CallOut') as call_outs,
      count(*) filter (where type = 'Concern') as concerns
    from hr_requests request where ${inScope(caller, 'request')} and urgency > 0`);
}

export function findRequest(db: Db, caller: Caller, id: string) {
  return db.first<RequestInContext>(sql`${selectInContext(caller)} and request.id = ${id}`);
}

/** Reads after locking, so that it sees all that a decision it had to wait for has written. */
export async function lockRequest(tx: Db, caller: Caller, id: string) {
  await tx.run(sql`
    select from hr_requests request where id = ${id} and ${inScope(caller, 'request')} for update`);
  return findRequest(tx, caller, id);
}

export function findByClientId(db: Db, caller: Caller, clientId: string) {
  return db.first<HrRequest>(sql`
    select ${requestColumns} from hr_requests request
    where driver_id = ${caller.personId} and client_id = ${clientId}`);
}

/** The driver's pending or approved request of the same type that shares a day with this one. */
export function findOverlap(db: Db, caller: Caller, {type, startDate, endDate}: NewRequest) {
  return db.first<Pick<HrRequest, 'status' | 'endDate'> & {startDate: string}>(sql`
    select status, start_date, end_date from hr_requests
    where driver_id = ${caller.personId} and type = ${type}
      and status <> 'Denied' and cancelled_at is null
      and start_date <= ${endDate ?? startDate} and coalesce(end_date, start_date) >= ${startDate}
    order by start_date limit 1`);
}

export function insertRequest(db: Db, caller: Caller, request: NewRequest, now: Date) {
  const {clientId, type, reason} = request;
  const startDate = type === 'Concern' ? null : request.startDate;
  const endDate = type === 'TimeOff' ? request.endDate : null;
  return db.one<HrRequest>(sql`
    insert into hr_requests as request (fleet_id, driver_id, client_id, type, start_date, end_date, reason, created_at)
    values (${caller.fleetId}, ${caller.personId}, ${clientId}, ${type}, ${startDate}, ${endDate}, ${reason}, ${now})
    returning ${requestColumns}`);
}

export function saveDecision(
  db: Db,
  reviewer: Caller,
  id: string,
  {status, comment}: RequestDecision,
  now: Date,
) {
  return db.one<HrRequest>(sql`
    update hr_requests request
    set status = ${status}, reviewer_id = ${reviewer.personId}, reviewer_comment = ${comment || null},
      decided_at = ${now}
    where id = ${id} returning ${requestColumns}`);
}

export function saveCancellation(db: Db, id: string, now: Date) {
  return db.one<HrRequest>(sql`
    update hr_requests request set cancelled_at = ${now} where id = ${id} returning ${requestColumns}`);
}
