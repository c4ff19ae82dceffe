import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {SOCKET_SIGNED_OUT, routes} from '@vanside/contract';
import {expect, test} from 'vitest';
import {startTestServer} from '../../test/harness';
import {sql} from '../platform/db';

const {services, db, createFleet, signIn} = await startTestServer();
const {databaseUrl, secret} = services.settings;

async function runCommand(command, options = {}, env = {}) {
  const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  const {stdout} = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', `${import.meta.dirname}/main.ts`, ...command.split(' '), ...flags],
    {env: {DATABASE_URL: databaseUrl, ...env}},
  );
  return stdout;
}

const NEW_FLEET = {
  name: 'Summit Parcel',
  timezone: 'america/denver',
  'dispatcher-name': 'Dana Brooks',
  'dispatcher-phone': '(303) 555-0100',
};

test('create adds a fleet and its dispatcher with DATABASE_URL as the only setting', async () => {
  await runCommand('create --camera', NEW_FLEET);

  const dispatcher = await signIn(
    await db.one(sql`select id from people where phone = '+13035550100'`),
  );
  expect(await dispatcher.call(routes.getMe)).toMatchObject({
    name: 'Dana Brooks',
    role: 'Dispatcher',
    fleet: {name: 'Summit Parcel', timezone: 'America/Denver', cameraIntegration: true},
  });
});

test('create rolls the fleet back when the number is in use', async () => {
  const {driver} = await createFleet({name: 'First Employer'});
  const options = {...NEW_FLEET, name: 'Second Employer', 'dispatcher-phone': driver.phone};

  await expect(runCommand('create', options)).rejects.toMatchObject({code: 1});

  const listing = await runCommand('list');
  expect(listing).toContain('First Employer');
  expect(listing).not.toContain('Second Employer');
});

test('add-staff finds the fleet by name', async () => {
  const {dispatcher} = await createFleet({name: 'Named Fleet'});

  await runCommand('add-staff', {
    fleet: 'named fleet',
    name: 'Ines Roy',
    phone: '+13035550101',
    role: 'HR',
  });

  const {items} = await dispatcher.call(routes.listPeople);
  expect(items).toContainEqual(expect.objectContaining({name: 'Ines Roy', role: 'HR'}));
});

test('change-person closes the sockets of a running server', async () => {
  const {hr} = await createFleet();
  const socket = await hr.connect();

  await runCommand('change-person', {phone: hr.phone, status: 'inactive'});

  expect(await socket.closed).toBe(SOCKET_SIGNED_OUT);
});

test('cameras switches the integration', async () => {
  const {id, driver} = await createFleet({cameraIntegration: true});

  await runCommand('cameras off', {fleet: id});

  expect((await driver.call(routes.getMe)).fleet.cameraIntegration).toBe(false);
});

test('delete-account anonymises a leaver whose number has moved to another fleet', async () => {
  const [{id, dispatcher, driver}, newFleet] = await Promise.all([createFleet(), createFleet()]);
  const {name, phone, role} = driver;
  await dispatcher.call(routes.updatePerson, {params: {id: driver.id}, body: {active: false}});
  await newFleet.dispatcher.call(routes.addPerson, {body: {name, phone, role}});

  await runCommand(
    'delete-account',
    {fleet: id, person: name, confirm: 'DELETE'},
    {SECRET: secret},
  );

  const person = await db.one(sql`select name, phone from people where id = ${driver.id}`);
  expect(person).toEqual({name: 'Former driver', phone: null});
});
