import {randomUUID} from 'node:crypto';
import {DAY_MS, addDays, limits, routes} from '@vanside/contract';
import {afterEach, expect, test} from 'vitest';
import {issueWriteUp, signAs} from '../../../test/documents';
import {startTestServer} from '../../../test/harness';
import {sql} from '../../platform/db';
import {instantIn} from '../../platform/fleet-time';

const server = await startTestServer();
afterEach(server.clock.reset);

const planDue = dueDate => ({kind: 'CorrectiveAction', goals: 'Arrive on time.', dueDate});
const noticesOf = ({id}) =>
  server.db.all(
    sql`select title, body from notifications where person_id = ${id} order by created_at`,
  );
const titlesOf = async person => (await noticesOf(person)).map(({title}) => title);

test('an issued document reaches its driver, with no detail on the lock screen', async () => {
  const {driver, dispatcher} = await server.createFleet();
  const socket = await driver.connect();
  const {id} = await issueWriteUp(dispatcher, driver);

  await expect.poll(async () => (await socket.next('changed')).topics).toContain('documents');
  expect((await driver.call(routes.listDocuments)).items).toMatchObject([
    {id, status: 'Pending', issuerName: 'Luis Ortega', body: 'Late to load-out twice.'},
  ]);
  expect(await noticesOf(driver)).toEqual([
    {title: 'Document to sign', body: 'A document is waiting for your signature.'},
  ]);
});

test('the same client id issues one document', async () => {
  const {driver, hr} = await server.createFleet();
  const body = {clientId: randomUUID(), driverId: driver.id, kind: 'WriteUp', body: 'Late.'};
  const answers = await Promise.all([1, 2, 3].map(() => hr.attempt(routes.issueDocument, {body})));

  expect(answers.map(({status}) => status).sort()).toEqual([200, 200, 201]);
  expect(new Set(answers.map(answer => answer.body.id)).size).toBe(1);
  expect(await noticesOf(driver)).toHaveLength(1);
});

test('a document needs an active driver and a text in bounds, and a plan goals and a due date', async () => {
  const {driver, dispatcher, hr, today} = await server.createFleet();
  async function faultyFields(changes) {
    const body = {driverId: driver.id, kind: 'WriteUp', body: 'Late.', ...changes};
    return Object.keys((await hr.attempt(routes.issueDocument, {body})).body.error.fields);
  }

  expect(await faultyFields({kind: 'CorrectiveAction'})).toEqual(['goals', 'dueDate']);
  expect(await faultyFields(planDue(addDays(today(), -1)))).toEqual(['dueDate']);
  expect(await faultyFields({body: '  '})).toEqual(['body']);
  expect(await faultyFields({body: 'x'.repeat(limits.documentChars + 1)})).toEqual(['body']);
  expect(await faultyFields({driverId: dispatcher.id})).toEqual(['driverId']);
  expect((await hr.call(routes.listDocuments)).items).toEqual([]);
});

test('a document is hidden from other drivers and other fleets', async () => {
  const {driver, otherDriver, hr} = await server.createFleet();
  const rival = await server.createFleet();
  const {id} = await issueWriteUp(hr, driver);

  for (const outsider of [otherDriver, rival.hr]) {
    expect((await outsider.attempt(routes.getDocument, {params: {id}})).status).toBe(404);
    expect((await outsider.attempt(routes.getDocumentPdf, {params: {id}})).status).toBe(404);
    const {items} = await outsider.call(routes.listDocuments, {query: {driverId: driver.id}});
    expect(items).toEqual([]);
  }
  await expect(issueWriteUp(rival.hr, driver)).rejects.toThrow('404');
});

test("only the driver's own first read counts as opening it", async () => {
  const {driver, hr} = await server.createFleet();
  const {id} = await issueWriteUp(hr, driver);
  const readBy = person => person.call(routes.getDocument, {params: {id}});
  await driver.call(routes.listDocuments);
  expect((await readBy(hr)).openedAt).toBeNull();

  await Promise.all([readBy(driver), readBy(driver), readBy(driver)]);
  const {openedAt, trail} = await readBy(hr);
  expect(trail).toMatchObject([
    {step: 'issued'},
    {step: 'opened', actorName: 'Maya Chen', at: openedAt},
  ]);
});

test('staff filter and count by pending, overdue, declined, signed and withdrawn', async () => {
  const fleet = await server.createFleet();
  const {driver, dispatcher} = fleet;
  const issue = (body, changes?) => issueWriteUp(dispatcher, driver, {body, ...changes});
  const withReason = ({id}) => ({params: {id}, body: {reason: 'Wrong day.'}});
  await issue('due today', planDue(fleet.today()));
  await driver.call(routes.declineDocument, withReason(await issue('declined')));
  await signAs(driver, await issue('signed', planDue(fleet.today())));
  await dispatcher.call(routes.withdrawDocument, withReason(await issue('withdrawn')));
  expect(await dispatcher.call(routes.countDocuments)).toEqual({
    pending: 2,
    overdue: 0,
    declined: 1,
  });

  server.clock.advance(2 * DAY_MS);
  const hr = await server.signIn(fleet.hr);
  const textsOf = async filter =>
    (await hr.call(routes.listDocuments, {query: {filter}})).items.map(({body}) => body);
  expect(await textsOf('pending')).toEqual(['declined', 'due today']);
  expect(await textsOf('overdue')).toEqual(['due today']);
  for (const filter of ['declined', 'signed', 'withdrawn'])
    expect(await textsOf(filter)).toEqual([filter]);
});

test('a pending document is withdrawn with a reason, and a signed one never', async () => {
  const {driver, hr} = await server.createFleet();
  const withdraw = ({id}, reason) =>
    hr.attempt(routes.withdrawDocument, {params: {id}, body: {reason}});
  const pending = await issueWriteUp(hr, driver);

  expect((await withdraw(pending, ' ')).status).toBe(400);
  const {body: withdrawn} = await withdraw(pending, 'Meant for Theo.');
  expect(withdrawn).toMatchObject({status: 'Pending', withdrawnAt: expect.any(String)});
  expect(withdrawn.trail.at(-1)).toMatchObject({step: 'withdrawn', reason: 'Meant for Theo.'});
  expect(await titlesOf(driver)).toEqual(['Document to sign', 'Document withdrawn']);

  const signed = await signAs(driver, await issueWriteUp(hr, driver));
  expect((await withdraw(signed, 'Too late.')).status).toBe(409);
});

test('only an unsigned plan brings a reminder, on the morning before it is due', async () => {
  const {driver, otherDriver, hr, timezone, today} = await server.createFleet();
  const eve = addDays(today(), 4);
  await issueWriteUp(hr, driver, planDue(addDays(eve, 1)));
  await signAs(otherDriver, await issueWriteUp(hr, otherDriver, planDue(addDays(eve, 1))));
  async function titlesAt(time) {
    server.clock.set(instantIn(timezone, {date: eve, time}));
    await server.runJobs();
    return titlesOf(driver);
  }

  expect(await titlesAt('08:55')).toEqual(['Document to sign']);
  expect(await titlesAt('09:05')).toEqual(['Document to sign', 'Document due soon']);
  expect(await titlesOf(otherDriver)).toEqual(['Document to sign']);
});
