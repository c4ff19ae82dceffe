import {randomBytes, randomUUID} from 'node:crypto';
import {HOUR_MS, type RouteBody, type routes} from '@vanside/contract';

export type EventRow = RouteBody<typeof routes.linkSafetyEvents>['items'][number];

const MP4_HEADER = Buffer.from('\0\0\0\x18ftypisom\0\0\x02\0isommp41', 'latin1');

/** Random bytes behind an MP4 header: it passes the type check, but does not play. */
export const buildMp4 = (byteCount = 2_000) =>
  Buffer.concat([MP4_HEADER, randomBytes(byteCount - MP4_HEADER.length)]);

export const buildEventRow = (overrides: EventRow = {}) => ({
  driverExternalId: 'D-001',
  externalId: randomUUID() as string,
  type: 'hard_brake',
  occurredAt: new Date(Date.now() - HOUR_MS).toISOString(),
  severity: 'Medium' as const,
  ...overrides,
});
