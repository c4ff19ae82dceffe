import {
  DAY_MS,
  INSPECTION_ITEMS,
  OLDEST_INSPECTION_DAYS,
  dateInWords,
  hasFailed,
  type Inspection,
  type NewInspection,
} from '@vanside/contract';
import type {Caller} from '../../platform/caller';
import {sql, type Database, type Db} from '../../platform/db';
import {conflict, invalid} from '../../platform/errors';
import {dateIn} from '../../platform/fleet-time';
import {announceChange, staffAnd} from '../../platform/live';
import {attachMedia} from '../media';
import {openDefects} from './defects';
import {findInspection, inspectionColumns} from './queries';

interface Timing {
  performedAt: Date;
  date: string;
  now: Date;
}

function inChecklistOrder({items}: NewInspection): Inspection['items'] {
  return items
    .map(({item, result, note, photoKeys}) => ({
      item,
      result,
      note: note || null,
      photoKeys: photoKeys ?? [],
    }))
    .sort((a, b) => INSPECTION_ITEMS.indexOf(a.item) - INSPECTION_ITEMS.indexOf(b.item));
}

/** Answers nothing when the driver already has this report, or another for its day. */
function insertInspection(db: Db, caller: Caller, report: NewInspection, timing: Timing) {
  const failCount = report.items.filter(hasFailed).length;
  const location = report.location && {accuracy: null, ...report.location};
  const routedVan = sql`
    select van_id from assignments where driver_id = ${caller.personId} and date = ${timing.date}`;

  return db.first<Inspection>(sql`
    insert into inspections as inspection (fleet_id, driver_id, client_id, date, van_id, odometer,
      items, fail_count, has_open_defects, location, performed_at, created_at)
    values (${caller.fleetId}, ${caller.personId}, ${report.clientId}, ${timing.date},
      coalesce(${report.vanId || null}, (${routedVan})), ${report.odometer},
      ${JSON.stringify(inChecklistOrder(report))}, ${failCount}, ${failCount > 0}, ${location},
      ${timing.performedAt}, ${timing.now})
    on conflict do nothing
    returning ${inspectionColumns}`);
}

function fileReport(db: Database, caller: Caller, report: NewInspection, timing: Timing) {
  const driverId = caller.personId;
  const photoKeys = report.items.flatMap(entry => entry.photoKeys ?? []);

  async function file(tx: Db) {
    const inspection = await insertInspection(tx, caller, report, timing);
    if (!inspection) return undefined;
    await attachMedia(tx, driverId, photoKeys, {purpose: 'inspection', driverId});
    if (inspection.hasOpenDefects) return openDefects(tx, caller, inspection, timing.now);
    announceChange(tx, staffAnd(caller.fleetId, [driverId]), 'inspections');
    return inspection;
  }

  // With no photo there is no Fail either, which leaves a single statement.
  return photoKeys.length > 0 ? db.transaction(file) : file(db);
}

/** Files a report under the day it was performed. Sending the same report again changes nothing. */
export async function submitInspection(
  db: Database,
  caller: Caller,
  report: NewInspection,
  now: Date,
) {
  const claimed = report.performedAt ? new Date(report.performedAt) : now;
  const performedAt = claimed < now ? claimed : now;
  const isTooOld = now.getTime() - performedAt.getTime() > OLDEST_INSPECTION_DAYS * DAY_MS;
  const date = dateIn(caller.timezone, performedAt);

  const filed = !isTooOld && (await fileReport(db, caller, report, {performedAt, date, now}));
  if (filed) return {inspection: filed, isReplay: false};

  const replayed = await findInspection(db, caller, sql`client_id = ${report.clientId}`);
  if (replayed) return {inspection: replayed, isReplay: true};

  if (isTooOld) {
    const reason = `An inspection over ${OLDEST_INSPECTION_DAYS} days old can't be filed.`;
    throw invalid(reason, 'performedAt');
  }
  throw conflict('already_inspected', `You already have an inspection for ${dateInWords(date)}.`, {
    beside: {inspection: await findInspection(db, caller, sql`date = ${date}`)},
  });
}
