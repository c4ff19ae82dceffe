import {randomInt} from 'node:crypto';
import type {Role} from '@vanside/contract';
import {sql, type Db} from '../src/platform/db';

export interface PersonSeed {
  name: string;
  role: Role;
  phone?: string;
  externalId?: string;
  payrollId?: string;
}

export const unusedPhone = () =>
  `+1${randomInt(201, 990)}${randomInt(200, 1_000)}${randomInt(1_000, 10_000)}`;

export function seedPerson(db: Db, fleetId: string, person: PersonSeed) {
  return db.one<{
    id: string;
    fleetId: string;
    name: string;
    phone: string;
    role: Role;
    externalId: string | null;
  }>(sql`
    insert into people (fleet_id, name, phone, role, external_id, payroll_id)
    values (${fleetId}, ${person.name}, ${person.phone ?? unusedPhone()}, ${person.role},
      ${person.externalId}, ${person.payrollId})
    returning id, fleet_id, name, phone, role, external_id`);
}
