import {routes} from '@vanside/contract';
import type {Client} from './client';
import type {startTestServer} from './harness';
import {createLinkClient} from './link-keys';
import {buildEventRow, buildMp4, type EventRow} from './safety';

type TestServer = Awaited<ReturnType<typeof startTestServer>>;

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
