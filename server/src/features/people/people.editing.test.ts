import {SOCKET_SIGNED_OUT, routes, type NewPerson, type PersonChange} from '@vanside/contract';
import {describe, expect, test} from 'vitest';
import type {Client} from '../../../test/client';
import {startTestServer} from '../../../test/harness';
import {seedPerson, unusedPhone} from '../../../test/people';
import {insertFleet} from '../../fleet-command/fleets';
import {sql} from '../../platform/db';
import {notify} from '../notifications';
import {savePerson} from './save';

const server = await startTestServer();

const add = (editor: Client, person: Partial<NewPerson> = {}) =>
  editor.attempt(routes.addPerson, {
    body: {name: 'Ana Ruiz', phone: unusedPhone(), role: 'Driver', ...person},
  });

const change = (editor: Client, {id}: {id: string}, body: PersonChange) =>
  editor.attempt(routes.updatePerson, {params: {id}, body});

const statusesOf = (answers: {status: number}[]) => answers.map(({status}) => status).sort();

async function dispatcherWithoutHR() {
  const fleet = await insertFleet(server.db, {
    name: 'Newline',
    timezone: 'UTC',
    cameraIntegration: false,
  });
  return server.signIn(await seedPerson(server.db, fleet.id, {name: 'Dana', role: 'Dispatcher'}));
}

describe('adding a person', () => {
  test('puts them on the roster, newest first', async () => {
    const {dispatcher} = await server.createFleet();
    const {status, body} = await add(dispatcher, {
      name: ' Ana Ruiz ',
      externalId: 'A7',
      payrollId: '',
    });

    expect(status).toBe(201);
    expect(body).toMatchObject({name: 'Ana Ruiz', active: true, externalId: 'A7', payrollId: null});
    const {items} = await dispatcher.call(routes.listPeople, {query: {role: 'Driver'}});
    expect(items).toHaveLength(3);
    expect(items[0]).toMatchObject(body);
  });

  test('refuses a number in use in the same words, whichever fleet has it', async () => {
    const [ours, theirs] = [await server.createFleet(), await server.createFleet()];
    const own = await add(ours.dispatcher, {phone: ours.driver.phone});
    const foreign = await add(ours.dispatcher, {phone: theirs.driver.phone});

    expect(own.status).toBe(409);
    expect(own.body.error.fields).toEqual({phone: 'That number is already in use.'});
    expect(foreign.body).toEqual(own.body);
  });

  test('refuses an outside id that the fleet already uses', async () => {
    const {dispatcher} = await server.createFleet();
    const {status, body} = await add(dispatcher, {externalId: 'D-001'});
    expect([status, body.error.code]).toEqual([409, 'external_id_in_use']);
  });

  test('gives a number to one of several fleets that add it at once', async () => {
    const fleets = [await server.createFleet(), await server.createFleet()];
    const phone = unusedPhone();
    const editors = fleets.flatMap(({dispatcher, hr}) => [dispatcher, hr]);
    const answers = await Promise.all(editors.map(editor => add(editor, {phone})));
    expect(statusesOf(answers)).toEqual([201, 409, 409, 409]);
  });

  test("releases the number of another fleet's inactive person, but not of its own", async () => {
    const [former, next] = [await server.createFleet(), await server.createFleet()];
    const {id, phone} = former.driver;
    await change(former.dispatcher, {id}, {active: false});

    expect((await add(former.dispatcher, {phone})).body.error.message).toMatch(/Reactivate them/);
    expect((await add(next.dispatcher, {phone})).status).toBe(201);
    expect(await former.hr.call(routes.getPerson, {params: {id}})).toMatchObject({phone: null});
    expect((await change(former.hr, {id}, {active: true})).status).toBe(400);
    const {items} = await former.hr.call(routes.listChanges);
    expect(items[0]).toMatchObject({action: 'person.released', actorName: null, personId: id});
  });
});

describe('who may change whom', () => {
  test('a dispatcher adds the first HR person and no second, even at once', async () => {
    const dispatcher = await dispatcherWithoutHR();
    const answers = await Promise.all([1, 2, 3].map(() => add(dispatcher, {role: 'HR'})));
    expect(statusesOf(answers)).toEqual([201, 403, 403]);
  });

  test("a dispatcher corrects an HR person's number only until HR has signed in", async () => {
    const dispatcher = await dispatcherWithoutHR();
    const first = (await add(dispatcher, {role: 'HR'})).body;
    expect((await change(dispatcher, first, {phone: unusedPhone()})).status).toBe(200);

    const second = (await add(await server.signIn(first), {role: 'HR'})).body;
    expect((await change(dispatcher, second, {phone: unusedPhone()})).status).toBe(403);
  });

  test("an HR person's number stays locked after the only signed-in one deletes their account", async () => {
    const {dispatcher, hr} = await server.createFleet();
    const successor = (await add(hr, {role: 'HR'})).body;
    await hr.call(routes.deleteMe, {body: {confirm: 'DELETE'}});
    expect((await change(dispatcher, successor, {phone: unusedPhone()})).status).toBe(403);
  });

  test('a dispatcher cannot add HR after the operator demotes the only HR person', async () => {
    const dispatcher = await dispatcherWithoutHR();
    const {id, fleetId} = (await add(dispatcher, {role: 'HR'})).body;
    await server.db.transaction(tx =>
      savePerson(tx, {fleetId}, {id, role: 'Dispatcher'}, server.clock.now()),
    );
    expect((await add(dispatcher, {role: 'HR'})).status).toBe(403);
  });

  test('HR powers and the numbers of people who have signed in are kept from a dispatcher', async () => {
    const {dispatcher, hr, driver, add: seed} = await server.createFleet();
    const formerHR = await seed({name: 'Former', role: 'HR'});
    await change(hr, formerHR, {active: false});

    const attempts = await Promise.all([
      change(dispatcher, driver, {role: 'HR'}),
      change(dispatcher, driver, {phone: unusedPhone()}),
      change(dispatcher, hr, {role: 'Driver'}),
      change(dispatcher, hr, {active: false}),
      change(dispatcher, formerHR, {active: true}),
    ]);
    expect(statusesOf(attempts)).toEqual([403, 403, 403, 403, 403]);
    expect((await change(hr, driver, {phone: unusedPhone(), role: 'HR'})).status).toBe(200);
  });

  test('a dispatcher may save a form whose locked fields are as they were', async () => {
    const {dispatcher, hr} = await server.createFleet();
    const {body} = await change(dispatcher, hr, {name: 'Hana Ito', phone: hr.phone, role: 'HR'});
    expect(body.name).toBe('Hana Ito');
    expect((await hr.attempt(routes.getMe)).status).toBe(200);
  });

  test('nobody changes their own role or deactivates themselves', async () => {
    const {dispatcher, hr} = await server.createFleet();
    const attempts = [dispatcher, hr].flatMap(self => [
      change(self, self, {role: 'Driver'}),
      change(self, self, {active: false}),
    ]);
    expect(statusesOf(await Promise.all(attempts))).toEqual([403, 403, 403, 403]);
  });

  test('two HR people who deactivate each other at once leave one standing', async () => {
    const {hr, add: seed} = await server.createFleet();
    const peer = await seed({name: 'Omar Farouk', role: 'HR'});
    const answers = await Promise.all([
      change(hr, peer, {active: false}),
      change(peer, hr, {active: false}),
    ]);
    expect(statusesOf(answers)).toEqual([200, 401]);
  });

  test("another fleet's staff can't find a person", async () => {
    const [{driver}, {hr: outsider}] = [await server.createFleet(), await server.createFleet()];
    const params = {id: driver.id};
    const answers = await Promise.all([
      outsider.attempt(routes.getPerson, {params}),
      outsider.attempt(routes.clearSignInLock, {params}),
      change(outsider, driver, {name: 'Taken', phone: driver.phone}),
    ]);
    expect(statusesOf(answers)).toEqual([404, 404, 404]);
  });
});

describe('what a change sets off', () => {
  test.each<PersonChange>([{active: false}, {role: 'Dispatcher'}, {phone: '+12065550190'}])(
    '%o ends sign-ins, closes sockets and clears the push token',
    async body => {
      const {hr, driver} = await server.createFleet();
      await driver.call(routes.updateMe, {body: {pushToken: `token-${driver.id}`}});
      const socket = await driver.connect();

      await change(hr, driver, body);

      expect(await socket.closed).toBe(SOCKET_SIGNED_OUT);
      expect((await driver.attempt(routes.getMe)).status).toBe(401);
      expect(
        await server.db.one(sql`select push_token from people where id = ${driver.id}`),
      ).toEqual({pushToken: null});
    },
  );

  test('someone who leaves HR for dispatch loses the notifications that HR got', async () => {
    const {hr, add: seed} = await server.createFleet();
    const {id} = await seed({name: 'Omar Farouk', role: 'HR'});
    const notice = {
      kind: 'hr',
      title: 'New request',
      body: 'From Maya Chen',
      subject: 'request',
    } as const;
    await notify(server.db, [{...notice, personId: id, subjectId: null}], server.clock.now());

    await change(hr, {id}, {role: 'Dispatcher'});
    expect(await server.db.all(sql`select id from notifications where person_id = ${id}`)).toEqual(
      [],
    );
  });

  test('the log says who changed which fields, and stores no name or number', async () => {
    const {dispatcher, hr} = await server.createFleet();
    const person = (await add(dispatcher)).body;
    await change(hr, person, {name: 'Ana Ruiz'});
    await change(hr, person, {name: 'Ana Soto', role: 'Dispatcher'});
    await change(hr, person, {active: false});

    const {items} = await dispatcher.call(routes.listChanges, {query: {personId: person.id}});
    expect(items).toMatchObject([
      {action: 'person.deactivated', actorName: 'Hana Sato', subjectName: 'Ana Soto'},
      {action: 'person.changed', fields: ['name', 'role'], role: 'Dispatcher'},
      {action: 'person.added', actorName: 'Luis Ortega', role: 'Driver'},
    ]);
    const stored = JSON.stringify(await server.db.all(sql`select * from change_log`));
    expect(stored).not.toMatch(/Ana|\+1\d{10}/);
  });
});

test('staff see a sign-in lock and clear it', async () => {
  const {dispatcher, driver} = await server.createFleet();
  const params = {id: driver.id};
  await server.anonymous.call(routes.requestPin, {body: {phone: driver.phone}});
  await server.db.run(
    sql`update pin_allowances set state = state || ${{lockedUntil: Date.now() + 60_000}}`,
  );
  const lockedUntil = async () =>
    (await dispatcher.call(routes.getPerson, {params})).signInLockedUntil;

  expect(await lockedUntil()).not.toBeNull();
  await dispatcher.call(routes.clearSignInLock, {params});
  expect(await lockedUntil()).toBeNull();
});
