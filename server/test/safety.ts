import {randomBytes, randomUUID} from 'node:crypto';
import {HOUR_MS, routes, type RouteBody} from '@vanside/contract';
import type {Client} from './client';
import type {startTestServer} from './harness';
import {createLinkClient} from './link-keys';

type TestServer = Awaited<ReturnType<typeof startTestServer>>;
type EventRow = RouteBody<typeof routes.linkSafetyEvents>['items'][number];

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

export const getEvent = (client: Client, {id}: {id: string}) =>
  client.call(routes.getSafetyEvent, {params: {id}});

export async function fetchVideo(client: Client, event: {id: string}) {
  const {videoUrl} = await getEvent(client, event);
  if (!videoUrl) throw new Error(`Expected a videoUrl on event ${event.id}.`);
  return Buffer.from(await (await fetch(videoUrl)).arrayBuffer());
}

/** A test fleet with a link key whose scopes are `safety` and `scores`. */
export async function createSafetyFleet(server: TestServer, {cameraIntegration = true} = {}) {
  const fleet = await server.createFleet({cameraIntegration});
  const link = await createLinkClient(server, fleet.dispatcher, ['safety', 'scores']);

  const sendRows = async (...items: EventRow[]) =>
    (await link.call(routes.linkSafetyEvents, {body: {items}})).rows;
  const listEvents = async () => (await fleet.dispatcher.call(routes.listSafetyEvents)).items;

  async function createEvent(overrides?: EventRow) {
    const row = buildEventRow(overrides);
    const [result] = await sendRows(row);
    const event = (await listEvents()).find(({externalId}) => externalId === row.externalId);
    if (!event) throw new Error(`Row ${row.externalId} was rejected: ${result?.problem}`);
    return event;
  }

  const uploadClip = ({externalId}: {externalId: string}, raw: Buffer | string = buildMp4()) =>
    link.attempt(routes.linkSafetyVideo, {params: {externalId}, raw});

  return {...fleet, link, sendRows, listEvents, createEvent, uploadClip};
}
