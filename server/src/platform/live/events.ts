import {HR_ONLY, ROLES, STAFF, type Role, type ServerFrame, type Topic} from '@vanside/contract';

/** These people, and everyone in the fleet with one of these roles. */
export interface Audience {
  personIds?: string[];
  fleet?: {id: string; roles: readonly Role[]};
}

export type LiveEvent =
  {audience: Audience; frame: ServerFrame} | {personId: string; endedSessionId: string};

interface Publisher {
  publish(event: LiveEvent): void;
}

export const only = (...personIds: string[]): Audience => ({personIds});

export const wholeFleet = (fleetId: string): Audience => ({fleet: {id: fleetId, roles: ROLES}});

export const staffAnd = (fleetId: string, personIds: string[] = []): Audience => ({
  personIds,
  fleet: {id: fleetId, roles: STAFF},
});

export const hrAnd = (fleetId: string, personIds: string[] = []): Audience => ({
  personIds,
  fleet: {id: fleetId, roles: HR_ONLY},
});

export function announce(db: Publisher, audience: Audience, frame: ServerFrame): void {
  db.publish({audience, frame});
}

/** Has these people's apps refetch whatever they show on these topics. */
export function announceChange(db: Publisher, audience: Audience, ...topics: Topic[]): void {
  announce(db, audience, {type: 'changed', data: {topics}});
}
