import type {LinkScope, Role} from '@vanside/contract';
import {empty, raw, sql, type Sql} from './db';

/** The fleet that work is done for, whether a person or a link key asked for it. */
export interface FleetScope {
  fleetId: string;
  timezone: string;
  cameraIntegration: boolean;
}

export interface Caller extends FleetScope {
  personId: string;
  name: string;
  role: Role;
  sessionId: string;
}

/** What decides a caller's access. An id is a value, or a column when one statement serves many callers. */
export interface CallerScope {
  role: Role;
  personId: string | Sql;
  fleetId: string | Sql;
}

export interface LinkCaller extends FleetScope {
  keyId: string;
  name: string;
  scopes: LinkScope[];
}

/** Tells who holds a token. Each answer is read from the database, so a revocation acts at once. */
export interface Gatekeeper {
  person(accessToken: string): Promise<Caller | undefined>;
  linkKey(key: string): Promise<LinkCaller | undefined>;
  endedAmong(sessionIds: string[]): Promise<string[]>;
}

export const bearerToken = (authorization = '') => /^Bearer +(\S+)$/i.exec(authorization)?.[1];

/**
 * The rows of a table with `fleet_id` and `driver_id` that a caller may reach: a driver's own, or
 * for staff their fleet's. `driverId` narrows them further.
 */
export function inScope(caller: CallerScope, alias: string, driverId?: string): Sql {
  const table = raw(alias);
  const reach =
    caller.role === 'Driver'
      ? sql`${table}.driver_id = ${caller.personId}`
      : sql`${table}.fleet_id = ${caller.fleetId}`;
  return sql`${reach} ${driverId ? sql`and ${table}.driver_id = ${driverId}` : empty}`;
}
