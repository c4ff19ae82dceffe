import {addDays, rosterStandingOf, routes} from '@vanside/contract';
import {expect, test} from 'vitest';
import {assignRoute} from '../../../test/assignments';
import {startTestServer} from '../../../test/harness';
import {reportCrackedMirror} from '../../../test/inspections';
import {REASON, createCallOut} from '../../../test/requests';

const server = await startTestServer();

async function routedDriver() {
  const fleet = await server.createFleet();
  const {dispatcher, driver} = fleet;
  const assignment = await assignRoute(dispatcher, driver, fleet.today());
  async function standing(date?: string) {
    const {people} = await dispatcher.call(routes.getRoster, {query: {date}});
    return people.filter(({id}) => id === driver.id).map(rosterStandingOf)[0];
  }
  return {...fleet, assignment, standing};
}

test("it lists the fleet's own people by name, whatever their case or accents", async () => {
  const [{add, hr}] = [await server.createFleet(), await server.createFleet()];
  await add({name: 'Émile Roy', role: 'Driver'});
  await add({name: 'de la Cruz', role: 'Driver'});
  const {people} = await hr.call(routes.getRoster);
  expect(people.map(({name}) => name[0]).join('')).toBe('dÉHLMT');
});

test("it follows a driver's morning", async () => {
  const {standing, assignment, driver, dispatcher, today} = await routedDriver();
  expect([await standing(), await standing(addDays(today(), 1))]).toEqual(['notSeen', 'noRoute']);

  await driver.call(routes.markAssignmentSeen, {params: {id: assignment.id}, body: {version: 1}});
  expect(await standing()).toBe('inspectionDue');

  const {defects} = await reportCrackedMirror(driver, 'V-218');
  expect(await standing()).toBe('failed');

  for (const {id} of defects)
    await dispatcher.call(routes.resolveDefect, {params: {id}, body: {resolution: 'Repaired'}});
  expect(await standing()).toBe('routed');
});

test('a call-out shows before HR decides, without its reason, and goes if it is denied', async () => {
  const {standing, driver, dispatcher, hr, today} = await routedDriver();
  const {id} = await createCallOut(driver, today());

  expect(await standing()).toBe('needsCover');
  expect(JSON.stringify(await dispatcher.call(routes.getRoster))).not.toContain(REASON);
  await hr.call(routes.decideRequest, {
    params: {id},
    body: {status: 'Denied', comment: 'Too late.'},
  });
  expect(await standing()).toBe('notSeen');
});

test.each([{active: false}, {role: 'Dispatcher' as const}])(
  'a route needs cover after %o',
  async body => {
    const {standing, driver, hr} = await routedDriver();
    await hr.call(routes.updatePerson, {params: {id: driver.id}, body});
    expect(await standing()).toBe('needsCover');
  },
);
