import {hasFailed, type DefectOutcome, type Inspection} from '@vanside/contract';
import type {Caller} from '../../platform/caller';
import {acquireLock, sql, type Db} from '../../platform/db';
import {conflict, found} from '../../platform/errors';
import {announceChange, wholeFleet} from '../../platform/live';
import {emitWebhooks} from '../webhooks';
import {markInspectionNotificationsRead, notifyFailedInspection} from './notifications';
import {findInspection} from './queries';

/** Any driver may take the van next, so the whole fleet hears of a change to its defects. */
async function announceDefects(tx: Db, caller: Caller, inspectionId: string) {
  announceChange(tx, wholeFleet(caller.fleetId), 'inspections');
  return found(await findInspection(tx, caller, sql`id = ${inspectionId}`), 'inspection');
}

/** Opens a defect for each failed item, and tells dispatch and the fleet's systems. */
export async function openDefects(tx: Db, caller: Caller, inspection: Inspection, now: Date) {
  const {fleetId, personId} = caller;
  const {id, date, vanId} = inspection;
  const items = inspection.items.filter(hasFailed).map(({item}) => item);

  await tx.run(sql`
    insert into defects (fleet_id, inspection_id, van_id, item)
    select ${fleetId}, ${id}, ${vanId}, unnest(${items}::text[])`);
  await notifyFailedInspection(tx, caller, inspection, now);
  const data = {inspectionId: id, date, vanId, items};
  await emitWebhooks(tx, fleetId, [{type: 'inspection.failed', personId, data}], now);
  return announceDefects(tx, caller, id);
}

export async function resolveDefect(
  tx: Db,
  caller: Caller,
  id: string,
  {resolution, note, withRepeats = false}: DefectOutcome,
  now: Date,
) {
  // Otherwise two transactions that resolve the last two defects each see the other one open.
  await acquireLock(tx, 'defects', caller.fleetId);

  const defect = found(
    await tx.first<{
      inspectionId: string;
      resolution: string | null;
      resolverId: string | null;
    }>(sql`
      select inspection_id, resolution, resolver_id from defects
      where id = ${id} and fleet_id = ${caller.fleetId}`),
    'defect',
  );
  const isReplay = defect.resolverId === caller.personId && defect.resolution === resolution;
  if (defect.resolution && !isReplay) {
    throw conflict('already_resolved', 'This defect has already been resolved.');
  }

  const inspections = await tx.all<Pick<Inspection, 'id' | 'hasOpenDefects'>>(sql`
    with resolved as (
      update defects defect
      set resolution = ${resolution}, resolution_note = ${note || null},
        resolver_id = ${caller.personId}, resolved_at = ${now}
      from defects chosen
      where chosen.id = ${id} and chosen.resolved_at is null
        and defect.fleet_id = chosen.fleet_id and defect.resolved_at is null
        and (defect.id = chosen.id
          or ${withRepeats} and defect.item = chosen.item and upper(defect.van_id) = upper(chosen.van_id))
      returning defect.id, defect.inspection_id
    )
    update inspections inspection set has_open_defects = exists(
      select from defects other
      where other.inspection_id = inspection.id and other.id <> resolved.id and other.resolved_at is null)
    from resolved where inspection.id = resolved.inspection_id
    returning inspection.id, inspection.has_open_defects`);
  for (const inspection of inspections.filter(({hasOpenDefects}) => !hasOpenDefects)) {
    await markInspectionNotificationsRead(tx, caller.fleetId, inspection.id, now);
  }
  return announceDefects(tx, caller, defect.inspectionId);
}
