import type {
  DocumentFilter,
  IssuedDocument,
  NewDocument,
  RouteQuery,
  RouteResponse,
  routes,
} from '@vanside/contract';
import {inScope, type Caller} from '../../platform/caller';
import {empty, selectPage, sql, type Db, type Sql} from '../../platform/db';

export const documentColumns = sql`
  document.id, driver_id, issuer_id, kind, body, goals, due_date, status, comment, signature_key, seal,
  document.created_at, opened_at, declined_at, withdrawn_at, signed_at,
  (select name from people where id = driver_id) as driver_name,
  (select name from people where id = issuer_id) as issuer_name`;

export const awaitsSignature = sql`status = 'Pending' and withdrawn_at is null`;

const conditionsOn = (today: string): Record<DocumentFilter, Sql> => ({
  pending: awaitsSignature,
  overdue: sql`${awaitsSignature} and due_date < ${today}`,
  declined: sql`${awaitsSignature} and declined_at is not null`,
  signed: sql`status = 'Signed'`,
  withdrawn: sql`withdrawn_at is not null`,
});

const selectDocuments = (caller: Caller, driverId?: string) => sql`
  select ${documentColumns} from documents document where ${inScope(caller, 'document', driverId)}`;

export function listDocuments(
  db: Db,
  caller: Caller,
  query: RouteQuery<typeof routes.listDocuments>,
  today: string,
) {
  const filtered = query.filter ? sql`and ${conditionsOn(today)[query.filter]}` : empty;
  return selectPage<IssuedDocument>(
    db,
    sql`${selectDocuments(caller, query.driverId)} ${filtered}`,
    query,
    {by: ['createdAt', 'id']},
  );
}

export function countDocuments(db: Db, caller: Caller, today: string, driverId?: string) {
  const {pending, overdue, declined} = conditionsOn(today);
  return db.one<RouteResponse<typeof routes.countDocuments>>(sql`
    select count(*) as pending,
      count(*) filter (where ${overdue}) as overdue,
      count(*) filter (where ${declined}) as declined
    from documents document where ${inScope(caller, 'document', driverId)} and ${pending}`);
}

export function findDocument(db: Db, caller: Caller, id: string) {
  return db.first<IssuedDocument>(sql`${selectDocuments(caller)} and id = ${id}`);
}

export function lockDocument(tx: Db, caller: Caller, id: string) {
  return tx.first<IssuedDocument>(sql`${selectDocuments(caller)} and id = ${id} for update`);
}

export function findByClientId(db: Db, issuer: Caller, clientId: NewDocument['clientId']) {
  return db.first<{id: string}>(sql`
    select id from documents where issuer_id = ${issuer.personId} and client_id = ${clientId}`);
}

/** Holds the person's row, so that their account can't be deleted under a new document. */
export function lockRecipient(tx: Db, issuer: Caller, id: string) {
  return tx.first<{isActiveDriver: boolean}>(sql`
    select active and role = 'Driver' as is_active_driver from people
    where id = ${id} and fleet_id = ${issuer.fleetId} and deleted_at is null for share`);
}

/** Undefined when the issuer has used this client id before. */
export function insertDocument(db: Db, issuer: Caller, document: NewDocument, now: Date) {
  const {clientId, driverId, kind, body, goals, dueDate} = document;
  return db.first<{id: string}>(sql`
    insert into documents (fleet_id, driver_id, issuer_id, client_id, kind, body, goals, due_date, created_at)
    values (${issuer.fleetId}, ${driverId}, ${issuer.personId}, ${clientId}, ${kind}, ${body},
      ${goals || null}, ${dueDate}, ${now})
    on conflict (issuer_id, client_id) do nothing returning id`);
}
