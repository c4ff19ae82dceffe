import {routes} from '@vanside/contract';
import {expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';

const server = await startTestServer();

const SETTINGS = {
  dispatchPhone: '+12065550139',
  textUnseenRoutes: false,
  leadMinutes: 30,
  payrollUrl: 'https://pay.example.com/login',
  payrollCompanyCode: 'XK7',
  payrollLeaveCode: 'V',
  payrollLeaveHours: 7.5,
};

test('saved settings reach drivers live, and stay within the fleet', async () => {
  const [{dispatcher, hr, driver}, other] = [
    await server.createFleet(),
    await server.createFleet(),
  ];
  const socket = await driver.connect();
  await dispatcher.call(routes.updateFleet, {body: SETTINGS});

  expect(await socket.next('changed')).toEqual({topics: ['fleet']});
  expect(await hr.call(routes.getFleet)).toMatchObject(SETTINGS);
  expect((await driver.call(routes.getMe)).fleet.dispatchPhone).toBe(SETTINGS.dispatchPhone);
  expect((await other.hr.call(routes.getFleet)).dispatchPhone).toBeNull();
  expect((await other.hr.call(routes.listChanges)).items).toEqual([]);
});

test('only what differs is changed and logged, and an empty text clears its setting', async () => {
  const {hr} = await server.createFleet();
  await hr.call(routes.updateFleet, {body: SETTINGS});
  await hr.call(routes.updateFleet, {body: SETTINGS});
  const fleet = await hr.call(routes.updateFleet, {body: {payrollUrl: '', leadMinutes: 30}});

  expect(fleet).toMatchObject({...SETTINGS, payrollUrl: null});
  const {items} = await hr.call(routes.listChanges);
  expect(items.map(({fields}) => fields)).toEqual([['payrollUrl'], Object.keys(SETTINGS)]);
});

test.each([
  {payrollUrl: 'http://pay.example.com'},
  {payrollUrl: 'pay.example.com'},
  {payrollUrl: `https://${'a.'.repeat(60)}!`},
  {payrollCompanyCode: '=A1'},
  {payrollLeaveHours: null},
  {leadMinutes: 241},
  {dispatchPhone: '555-0139'},
])('%o is refused beside its field', async body => {
  const {hr} = await server.createFleet();
  const answer = await hr.attempt(routes.updateFleet, {body});
  expect([answer.status, Object.keys(answer.body.error.fields)]).toEqual([400, Object.keys(body)]);
});

test("staff can't switch cameras or move the time zone", async () => {
  const {hr, timezone} = await server.createFleet({cameraIntegration: false});
  const {body} = await hr.attempt(routes.updateFleet, {
    body: {cameraIntegration: true, timezone: 'UTC'},
  });
  expect(body).toMatchObject({cameraIntegration: false, timezone});
});
