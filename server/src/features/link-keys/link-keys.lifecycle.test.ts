import {MAX_ACTIVE_LINK_KEYS, routes} from '@vanside/contract';
import {expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';
import {createLinkClient} from '../../../test/link-keys';
import {sql} from '../../platform/db';

const server = await startTestServer();

const EMPTY_BATCH = {body: {items: []}};

test('the list identifies a key by its suffix and omits the key', async () => {
  const {dispatcher, hr} = await server.createFleet();
  const {key, ...linkKey} = await dispatcher.call(routes.createLinkKey, {
    body: {name: 'Route planner', scopes: ['routing']},
  });

  expect(linkKey.keySuffix).toBe(key.slice(-4));
  expect((await hr.call(routes.listLinkKeys)).items).toEqual([linkKey]);
});

test('neither the database nor the log contains a key', async () => {
  const {dispatcher} = await server.createFleet();
  const link = await createLinkClient(server, dispatcher, ['scores']);
  await link.call(routes.linkScores, EMPTY_BATCH);

  const storedKeys = await server.db.all(sql`select * from link_keys`);
  expect(JSON.stringify([storedKeys, server.logLines])).not.toContain(link.key);
});

test('a request with a key sets its lastUsedAt', async () => {
  const {dispatcher} = await server.createFleet();
  const link = await createLinkClient(server, dispatcher, ['scores']);
  await link.call(routes.linkScores, EMPTY_BATCH);

  const {items} = await dispatcher.call(routes.listLinkKeys);
  expect(items).toMatchObject([{lastUsedAt: expect.any(String)}]);
});

test('a revoked key leaves the list', async () => {
  const {dispatcher} = await server.createFleet();
  const {id} = await createLinkClient(server, dispatcher, ['scores']);
  await dispatcher.call(routes.revokeLinkKey, {params: {id}});

  expect((await dispatcher.call(routes.listLinkKeys)).items).toEqual([]);
});

test('the change log records who created and who revoked a key, once each', async () => {
  const {dispatcher, hr} = await server.createFleet();
  const {id, name} = await createLinkClient(server, dispatcher, ['scores']);
  await hr.call(routes.revokeLinkKey, {params: {id}});
  await hr.call(routes.revokeLinkKey, {params: {id}});

  expect((await hr.call(routes.listChanges)).items).toMatchObject([
    {action: 'key.revoked', actorName: hr.name, subjectName: name},
    {action: 'key.created', actorName: dispatcher.name, subjectName: name},
  ]);
});

test("staff can neither list nor revoke another fleet's key", async () => {
  const [fleet, otherFleet] = await Promise.all([server.createFleet(), server.createFleet()]);
  const {id} = await createLinkClient(server, fleet.dispatcher, ['scores']);

  expect((await otherFleet.hr.call(routes.listLinkKeys)).items).toEqual([]);
  expect((await otherFleet.hr.attempt(routes.revokeLinkKey, {params: {id}})).status).toBe(404);
});

test.each([
  ['name', {name: ' ', scopes: ['routing']}],
  ['scopes', {name: 'Planner', scopes: []}],
  ['scopes[0]', {name: 'Planner', scopes: ['admin']}],
])('an invalid %s is rejected with a field error', async (field, body) => {
  const {dispatcher} = await server.createFleet();
  const response = await dispatcher.attempt(routes.createLinkKey, {body});

  expect(response.status).toBe(400);
  expect(Object.keys(response.body.error.fields)).toEqual([field]);
});

test('a key beyond MAX_ACTIVE_LINK_KEYS is rejected', async () => {
  const {dispatcher} = await server.createFleet();
  const body = {name: 'Planner', scopes: ['routing']};
  const createKey = () => dispatcher.attempt(routes.createLinkKey, {body});
  await Promise.all(Array.from({length: MAX_ACTIVE_LINK_KEYS}, createKey));

  expect(await createKey()).toMatchObject({status: 409, body: {error: {code: 'too_many_keys'}}});
});
