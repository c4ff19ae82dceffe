import {sql, type Db} from '../../platform/db';

/** What a fleet's systems are told. It holds ids and dates, and never a name or a reason. */
export type WebhookEvent = {personId: string} & (
  | {
      type: 'time_off.decided';
      data: {requestId: string; status: 'Approved' | 'Denied'; startDate: string; endDate: string};
    }
  | {type: 'call_out.made'; data: {requestId: string; date: string}}
  | {
      type: 'inspection.failed';
      data: {inspectionId: string; date: string; vanId: string | null; items: string[]};
    }
  | {type: 'document.signed'; data: {documentId: string; kind: string; signedAt: string}}
  | {type: 'person.deactivated'; data: Record<string, never>}
);

/** Call it in the transaction that caused the events. */
export async function emitWebhooks(tx: Db, fleetId: string, events: WebhookEvent[], now: Date) {
  await tx.run(sql`
    insert into webhook_deliveries (webhook_id, person_id, type, data, created_at)
    select webhook.id, event.*, ${now}
    from webhooks webhook,
      json_to_recordset(${JSON.stringify(events)}) as event("personId" uuid, type text, data jsonb)
    where webhook.fleet_id = ${fleetId} and event.type = any(webhook.events)`);
}
