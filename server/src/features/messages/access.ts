import type {Thread} from '@vanside/contract';
import {inScope, type CallerScope} from '../../platform/caller';
import {empty, raw, sql, type Sql} from '../../platform/db';
import {hrAnd, staffAnd, type Audience} from '../../platform/live';

export type ThreadIdentity = Pick<Thread, 'id' | 'driverId' | 'kind'>;

/** The threads or announcements that a caller may read. For a dispatcher, that is none of HR's. */
export function readableBy(caller: CallerScope, alias = 'thread', driverId?: string): Sql {
  const kinds = caller.role === 'Dispatcher' ? sql`and ${raw(alias)}.kind = 'Dispatch'` : empty;
  return sql`${inScope(caller, alias, driverId)} ${kinds}`;
}

/** The same rule, for the socket. */
export function readersOf(fleetId: string, {driverId, kind}: Omit<ThreadIdentity, 'id'>): Audience {
  return (kind === 'HR' ? hrAnd : staffAnd)(fleetId, [driverId]);
}
