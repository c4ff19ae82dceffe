import type {Fleet} from '@vanside/contract';
import {sql, type Db} from '../../platform/db';
import {selectHrStanding} from '../people';

const selectFleet = (fleetId: string) => sql`
  select id, name, timezone, camera_integration, ${selectHrStanding(fleetId)} as hr_standing,
    dispatch_phone, text_unseen_routes, lead_minutes,
    payroll_url, payroll_company_code, payroll_leave_code, payroll_leave_hours
  from fleets where id = ${fleetId}`;

export const readFleet = (db: Db, fleetId: string) => db.one<Fleet>(selectFleet(fleetId));

export const lockFleet = (tx: Db, fleetId: string) =>
  tx.one<Fleet>(sql`${selectFleet(fleetId)} for no key update`);

export async function writeSettings(tx: Db, fleet: Fleet) {
  await tx.run(sql`
    update fleets set
      dispatch_phone = ${fleet.dispatchPhone},
      text_unseen_routes = ${fleet.textUnseenRoutes},
      lead_minutes = ${fleet.leadMinutes},
      payroll_url = ${fleet.payrollUrl},
      payroll_company_code = ${fleet.payrollCompanyCode},
      payroll_leave_code = ${fleet.payrollLeaveCode},
      payroll_leave_hours = ${fleet.payrollLeaveHours}
    where id = ${fleet.id}`);
}
