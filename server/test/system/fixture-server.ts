import {LINK_SCOPES} from '@vanside/contract';
import {afterAll} from 'vitest';
import {startTestServer} from '../harness';
import {createLinkClient} from '../link-keys';
import {startListener} from '../listener';
import {createFixture} from './fixture';

const OWNER = {
  name: 'Zoraida Quintanilla',
  role: 'Driver',
  externalId: 'OWNER-77',
  payrollId: 'PAY-77',
} as const;

/** A test server that can create a fixture in a new fleet. */
export async function startFixtureServer() {
  const server = await startTestServer({allowedHosts: ['127.0.0.1']});
  const webhookListener = await startListener((_request, response) => response.end());
  afterAll(webhookListener.stop);

  async function createFleetFixture() {
    const fleet = await server.createFleet();
    const fixture = createFixture({
      ...fleet,
      owner: await fleet.add(OWNER),
      linkKey: await createLinkClient(server, fleet.dispatcher, [...LINK_SCOPES]),
      today: fleet.today(),
      webhookUrl: webhookListener.url,
    });
    return {...fleet, ...fixture};
  }

  return {...server, createFleetFixture};
}
