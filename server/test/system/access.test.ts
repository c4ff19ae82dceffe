import {randomUUID} from 'node:crypto';
import {LINK_SCOPES, routes} from '@vanside/contract';
import {describe, expect, test} from 'vitest';
import {features} from '../../src/features';
import {createLinkClient} from '../link-keys';
import {openSocket} from '../socket';
import {ANY_PERSON, HIDDEN_FROM_DISPATCH} from './access-policies';
import {findRowsMatching} from './database-search';
import {HR_ONLY_TEXT} from './fixture';
import {startFixtureServer} from './fixture-server';
import {READ_CASES} from './read-cases';
import {WRITE_CASES} from './write-cases';

const server = await startFixtureServer();

/** The actors that may have access to the owner's data. */
const PRIVILEGED_ACTOR_NAMES = ['owner', 'dispatcher', 'hr', 'linkKey'];

async function createOutsiders(fixture, requiredScope?) {
  const otherFleet = await server.createFleet();
  const deactivated = await fixture.add({name: 'Dee Ward', role: 'HR'});
  await fixture.hr.call(routes.updatePerson, {params: {id: deactivated.id}, body: {active: false}});
  const otherScopes = LINK_SCOPES.filter(scope => scope !== requiredScope);
  return {
    anonymous: server.anonymous,
    deactivated,
    otherFleetDispatcher: otherFleet.dispatcher,
    otherFleetHr: otherFleet.hr,
    otherFleetKey: await createLinkClient(server, otherFleet.hr, [...LINK_SCOPES]),
    wrongScopeKey: await createLinkClient(server, fixture.hr, otherScopes, 'Other system'),
  };
}

async function createScenario(route?) {
  const fixture = await server.createFleetFixture();
  return {...fixture, ...(await createOutsiders(fixture, route?.access.scope))};
}

const getOutcome = ({status}) => (status < 300 ? 'success' : status);

function expectNoLeak(actorName, responseText, owner) {
  if (actorName !== 'owner' && actorName !== 'hr') {
    expect(responseText, actorName).not.toContain(HR_ONLY_TEXT);
  }
  if (!PRIVILEGED_ACTOR_NAMES.includes(actorName)) {
    expect(responseText, actorName).not.toMatch(new RegExp(`${owner.id}|${owner.name}`));
  }
}

const seededScenario = await createScenario(routes.getLinkPayroll);
await seededScenario.createAllRecords();

test('every route in the contract has an access policy', () => {
  const coveredRouteNames = Object.keys({...READ_CASES, ...WRITE_CASES});
  expect(coveredRouteNames.toSorted()).toEqual(Object.keys(routes).toSorted());
});

test.each(Object.entries(READ_CASES))(
  '%s follows its policy and leaks nothing',
  async (routeName, [policy, buildInput]) => {
    const input = await buildInput?.(seededScenario);
    const narrowedInput = {...input, query: {...input?.query, driverId: seededScenario.owner.id}};
    const outcomes = {};

    for (const actorName of Object.keys(policy)) {
      const response = await seededScenario[actorName].attempt(routes[routeName], input);
      const narrowedResponse = await seededScenario[actorName].attempt(
        routes[routeName],
        narrowedInput,
      );
      outcomes[actorName] = getOutcome(response);
      expectNoLeak(actorName, `${response.bytes}${narrowedResponse.bytes}`, seededScenario.owner);
    }

    expect(outcomes).toEqual(policy);
  },
);

describe.each(Object.entries(WRITE_CASES))('%s', (routeName, [policy, buildInput]) => {
  const route = routes[routeName];
  const permittedNames = PRIVILEGED_ACTOR_NAMES.filter(
    actorName => policy[actorName] === 'success',
  );
  const otherNames = Object.keys(policy).filter(actorName => !permittedNames.includes(actorName));

  test.each(permittedNames)('succeeds for %s', async actorName => {
    const fixture = await server.createFleetFixture();
    const response = await fixture[actorName].attempt(route, await buildInput?.(fixture));
    expect(getOutcome(response), String(response.bytes)).toBe('success');
  });

  test("lets nobody else change the owner's rows", async () => {
    const scenario = await createScenario(route);
    // The first call creates the record that the input names.
    await buildInput?.(scenario);
    const expectedRows = await findRowsMatching(server.db, scenario.owner.id);

    for (const actorName of otherNames) {
      const response = await scenario[actorName].attempt(route, await buildInput?.(scenario));
      expect.soft(getOutcome(response), actorName).toBe(policy[actorName]);
      expectNoLeak(actorName, String(response.bytes), scenario.owner);
    }

    expect(await findRowsMatching(server.db, scenario.owner.id)).toEqual(expectedRows);
  });
});

describe('the socket', () => {
  const FRAME_CASES = {
    ping: [ANY_PERSON, async () => ({})],
    'message.send': [
      HIDDEN_FROM_DISPATCH,
      async ({getHrThread}) => ({
        threadId: (await getHrThread()).id,
        clientId: randomUUID(),
        body: HR_ONLY_TEXT,
      }),
    ],
  };

  const connectAs = ({accessToken, key}) => openSocket(server.url, accessToken ?? key ?? '');

  test('every frame handler has an access policy', () => {
    const featureFrames = features.flatMap(feature => Object.keys(feature.frames ?? {}));
    expect(Object.keys(FRAME_CASES)).toEqual(['ping', ...featureFrames]);
  });

  test.each(Object.entries(FRAME_CASES))(
    '%s follows its policy',
    async (type, [policy, buildData]) => {
      for (const [actorName, expectedOutcome] of Object.entries(policy)) {
        if (expectedOutcome === 401) {
          await expect(connectAs(seededScenario[actorName]), actorName).rejects.toThrow('401');
          continue;
        }
        const socket = await connectAs(seededScenario[actorName]);
        socket.send(type, await buildData(seededScenario));
        const rejection = (await socket.drain()).find(frame => frame.type === 'message.rejected');
        expect(rejection?.data.status ?? 'success', actorName).toBe(expectedOutcome);
      }
    },
  );

  test('broadcasts leak nothing', async () => {
    const scenario = await createScenario();
    const actorNames = ['dispatcher', 'otherDriver', 'otherFleetDispatcher', 'otherFleetHr'];
    const sockets = await Promise.all(actorNames.map(actorName => connectAs(scenario[actorName])));

    await scenario.createAllRecords();

    for (const [index, socket] of sockets.entries()) {
      expectNoLeak(actorNames[index], JSON.stringify(await socket.drain()), scenario.owner);
    }
  });
});
