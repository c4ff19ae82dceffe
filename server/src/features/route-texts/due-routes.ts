import {HOUR_MS, MINUTE_MS} from '@vanside/contract';
import {sql, type Db, type Sql} from '../../platform/db';
import {dateIn, wallTimeIn} from '../../platform/fleet-time';

const DUE_BEFORE_SHIFT_MS = 2 * HOUR_MS;
const DUE_AFTER_CHANGE_MS = 10 * MINUTE_MS;
/** A text expires this long after the later of the shift start and the last change. */
const EXPIRY_MS = HOUR_MS;

/** The range of shift starts that is due at `now`, in the local time of `timezone`. */
function buildShiftWindow(timezone: string, now: Date) {
  const formatLocalTime = (offsetMs: number) => {
    const {date, time} = wallTimeIn(timezone, new Date(now.getTime() + offsetMs));
    return `${date} ${time}`;
  };
  return {
    timezone,
    today: dateIn(timezone, now),
    earliest: formatLocalTime(-EXPIRY_MS),
    latest: formatLocalTime(DUE_BEFORE_SHIFT_MS),
  };
}

/**
 * Builds the `from` and `where` clauses that match each unseen route whose text is due at `now`,
 * under the aliases `assignment`, `driver` and `fleet`.
 */
export async function buildDueRouteClauses(db: Db, now: Date): Promise<Sql> {
  const zones = await db.all<{timezone: string}>(sql`select distinct timezone from fleets`);
  const windows = zones.map(({timezone}) => buildShiftWindow(timezone, now));
  return sql`
    from json_to_recordset(${JSON.stringify(windows)})
      as shifts(timezone text, today date, earliest timestamp, latest timestamp)
    join fleets fleet on fleet.timezone = shifts.timezone
    join assignments assignment on assignment.fleet_id = fleet.id
      and assignment.date in (shifts.today, shifts.latest::date)
    join people driver on driver.id = assignment.driver_id
    where assignment.seen_at is null
      and fleet.text_unseen_routes and driver.active and driver.notify_route
      and not exists (
        select from absences
        where absences.driver_id = driver.id and assignment.date between start_date and end_date)
      and assignment.date + assignment.shift_start <= shifts.latest
      and assignment.updated_at <= ${new Date(now.getTime() - DUE_AFTER_CHANGE_MS)}
      and (assignment.date + assignment.shift_start > shifts.earliest
        or assignment.updated_at > ${new Date(now.getTime() - EXPIRY_MS)})`;
}
