import {addDays, timeInWords, type OfferedOptions} from '@vanside/contract';
import {sql} from '../../platform/db';
import {RowProblem, dateInName, type ImportContext} from '../imports';
import type {ImportedRow} from './import-columns';
import {getDriverDayKey, type AssignmentRow} from './plan';
import {findAssignments} from './queries';

const RECENT_DAYS = 21;
const STATION_BEFORE_DATE = /(?<![a-z\d])([a-z]{3}\d)[ _-]+20\d\d[-_.]?\d\d[-_.]?\d\d/i;

/** The defaults for fields that a file's rows omit. A link batch has none. */
interface ImportDefaults {
  /** The defaults that this file needs. A null value is a question for staff. */
  options: OfferedOptions;
  /** Keys of the driver-days whose stored station takes precedence over `options.station`. */
  keysWithStation: Set<string>;
}

/** "Routes_DWA7_2027-01-07_07_12.xlsx" → "DWA7". */
const parseStationCode = (fileName: string) =>
  STATION_BEFORE_DATE.exec(fileName)?.[1]?.toUpperCase();

function loadFleetDefaults({db, caller: {fleetId}, today}: ImportContext) {
  return db.one<{leadMinutes: number | null; onlyRecentStation: string | null}>(sql`
    select lead_minutes,
      (select min(station) from assignments
        where fleet_id = ${fleetId} and date >= ${addDays(today, -RECENT_DAYS)}
        having min(station) = max(station)) as only_recent_station
    from fleets where id = ${fleetId}`);
}

export async function loadImportDefaults(
  rows: ImportedRow[],
  context: ImportContext,
): Promise<ImportDefaults> {
  const {db, caller, fileName, options: chosen} = context;
  const options: OfferedOptions = {};
  const keysWithStation = new Set<string>();
  if (fileName === undefined || rows.length === 0) return {options, keysWithStation};
  const fleet = await loadFleetDefaults(context);

  // In a file that has dates, a blank date is an error: it could belong to any of its days.
  if (!rows.some(row => row.date)) options.date = chosen.date ?? dateInName(fileName) ?? null;
  if (rows.some(row => row.departureTime && !row.shiftStart)) {
    options.leadMinutes = chosen.leadMinutes ?? fleet.leadMinutes;
  }

  const rowsWithoutStation = rows.filter(row => !row.station);
  const explicitStation = chosen.station || parseStationCode(fileName);
  if (explicitStation && rowsWithoutStation.length > 0) {
    return {options: {...options, station: explicitStation}, keysWithStation};
  }

  // An inferred station applies only to new routes.
  const days = rowsWithoutStation.flatMap(({driver, date = options.date}) =>
    date ? {driverId: driver.id, date} : [],
  );
  for (const stored of await findAssignments(db, caller.fleetId, days)) {
    keysWithStation.add(getDriverDayKey(stored));
  }
  if (days.some(day => !keysWithStation.has(getDriverDayKey(day)))) {
    options.station = fleet.onlyRecentStation;
  }
  return {options, keysWithStation};
}

/** Returns undefined when the result is before 00:00. */
function subtractMinutes(time: string, minutes: number): string | undefined {
  const minuteOfDay = Number(time.slice(0, 2)) * 60 + Number(time.slice(3)) - minutes;
  if (minuteOfDay < 0) return undefined;
  const parts = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];
  return parts.map(part => String(part).padStart(2, '0')).join(':');
}

/** Returns the row with its defaults applied, or the problem that prevents that. */
export function applyDefaults(
  row: ImportedRow,
  {options, keysWithStation}: ImportDefaults,
): AssignmentRow | RowProblem {
  const {driver, routeCode, shiftStart, departureTime, wave, vanId, staging} = row;
  const date = row.date ?? options.date;
  if (!date) return new RowProblem('This row has no date.');

  const day = {driverId: driver.id, date};
  const defaultStation = keysWithStation.has(getDriverDayKey(day)) ? undefined : options.station;
  const station = row.station ?? defaultStation ?? undefined;
  const assignmentRow = {...day, routeCode, station, shiftStart, wave, vanId, staging};
  if (shiftStart || !departureTime) return assignmentRow;

  if (options.leadMinutes == null) {
    return new RowProblem('Say how long before departure drivers report.');
  }
  const derivedStart = subtractMinutes(departureTime, options.leadMinutes);
  if (!derivedStart) {
    const departure = timeInWords(departureTime);
    return new RowProblem(`A departure at ${departure} would start the shift the day before.`);
  }
  return {...assignmentRow, shiftStart: derivedStart, startFromDeparture: true};
}
