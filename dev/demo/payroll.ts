import {addDays, daysBetween, weekStartOf} from '@vanside/contract';
import {readFleet, saveFleetSettings} from '../../server/src/features/fleet';
import {sql, type Db} from '../../server/src/platform/db';
import type {DemoFleet} from './fleet';

const PAYROLL_SETTINGS = {
  payrollUrl: 'https://example.com/payroll',
  payrollCompanyCode: 'CP7',
  payrollLeaveCode: 'V',
};

// `startDay` and `endDay` are offsets from last week's Sunday. The second absence overlaps a route.
const LAST_WEEK_ABSENCES = [
  {
    driverIndex: 0,
    type: 'TimeOff',
    startDay: 0,
    endDay: 1,
    reason: 'Visiting my parents in Tacoma.',
  },
  {
    driverIndex: 4,
    type: 'TimeOff',
    startDay: 3,
    endDay: 5,
    reason: 'Jury duty at the county court.',
  },
  {driverIndex: 5, type: 'CallOut', startDay: 4, endDay: null, reason: 'My car would not start.'},
];

/** Runs once: sets the payroll settings, adds last week's absences and clears one payroll ID. */
export async function seedPayroll(tx: Db, {fleetId, today, hr, drivers, at}: DemoFleet) {
  if ((await readFleet(tx, fleetId)).payrollCompanyCode) return;

  await saveFleetSettings(tx, hr, PAYROLL_SETTINGS, at(-25, '10:15'));
  await tx.run(sql`update people set payroll_id = null where id = ${drivers.at(-2)?.personId}`);

  const lastWeekStart = addDays(weekStartOf(today), -7);
  for (const {driverIndex, type, startDay, endDay, reason} of LAST_WEEK_ABSENCES) {
    const driver = drivers[driverIndex];
    if (!driver) continue;
    const startDate = addDays(lastWeekStart, startDay);
    const endDate = endDay === null ? null : addDays(lastWeekStart, endDay);
    const sentDay = daysBetween(today, startDate) - (type === 'TimeOff' ? 7 : 0);
    await tx.run(sql`
      insert into hr_requests (fleet_id, driver_id, type, start_date, end_date, reason, status,
        reviewer_id, created_at, decided_at)
      values (${fleetId}, ${driver.personId}, ${type}, ${startDate}, ${endDate}, ${reason}, 'Approved',
        ${hr.personId}, ${at(sentDay, '07:02')}, ${at(sentDay, '09:40')})`);
  }
}
