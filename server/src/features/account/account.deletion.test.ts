import {readdir} from 'node:fs/promises';
import {SOCKET_SIGNED_OUT, routes} from '@vanside/contract';
import {expect, test} from 'vitest';
import {issueWriteUp, signAs} from '../../../test/documents';
import {buildMp4} from '../../../test/safety';
import {findRowsMatching} from '../../../test/system/database-search';
import {startFixtureServer} from '../../../test/system/fixture-server';
import {buildIdInput} from '../../../test/system/route-case';
import {sql} from '../../platform/db';

const server = await startFixtureServer();

const fixture = await server.createFleetFixture();
const {owner, hr, linkKey, note, today} = fixture;
const identityPattern = [...owner.name.split(' '), owner.phone.slice(-7), owner.externalId].join(
  '|',
);

await fixture.createAllRecords();
const inspection = await fixture.getInspection();
const safetyEvent = await fixture.getSafetyEvent();
const signedDocument = await signAs(owner, await issueWriteUp(hr, owner, {body: note}), note);
await server.anonymous.call(routes.requestPin, {body: {phone: owner.phone}});
await linkKey.call(routes.linkSafetyVideo, {params: safetyEvent, raw: buildMp4()});
await owner.call(routes.disputeSafetyEvent, await buildIdInput(safetyEvent, {reason: note}));
await hr.call(routes.fulfillBagOrder, await buildIdInput(fixture.getBagOrder(), {note}));
await hr.call(
  routes.resolveDefect,
  await buildIdInput(inspection.defects[0], {resolution: 'Repaired', note}),
);
await hr.call(
  routes.decideRequest,
  await buildIdInput(fixture.getRequest(), {status: 'Approved', comment: note}),
);
const rowsBeforeDeletion = await findRowsMatching(server.db, identityPattern);
const socket = await owner.connect();

await owner.call(routes.deleteMe, {body: {confirm: 'DELETE'}});

test('no column of any table keeps the name, number or outside id', async () => {
  expect(new Set(rowsBeforeDeletion.map(row => row.tableName)).size).toBeGreaterThan(10);
  expect(await findRowsMatching(server.db, identityPattern)).toEqual([]);
});

test('files awaiting import are deleted', async () => {
  expect(await server.db.all(sql`select id from import_uploads`)).toEqual([]);
});

test('the sign-in ends, on the socket too', async () => {
  expect((await owner.attempt(routes.getMe)).status).toBe(401);
  expect(await socket.closed).toBe(SOCKET_SIGNED_OUT);
});

test('the signed document still opens for staff', async () => {
  expect(await hr.call(routes.getDocument, await buildIdInput(signedDocument))).toMatchObject({
    driverName: 'Former driver',
    body: 'Call [removed] [removed] on [removed]',
    sealMatches: true,
  });
});

test('the inspection is retained without its location', async () => {
  const retained = await hr.call(routes.getInspection, await buildIdInput(inspection));
  expect(retained).toMatchObject({driverName: 'Former driver', location: null});
});

test('approved leave is retained as dates only', async () => {
  const requests = await server.db.all(
    sql`select start_date, reason, reviewer_comment from hr_requests`,
  );
  expect(requests).toEqual([{startDate: today, reason: '', reviewerComment: null}]);
});

test('only the signature and the inspection photo stay on disk', async () => {
  await server.runJobs();

  const entries = await readdir(server.mediaDir, {recursive: true, withFileTypes: true});
  const storedKeys = entries.filter(entry => entry.isFile()).map(entry => entry.name.split('.')[0]);
  const photoKeys = inspection.items.flatMap(item => item.photoKeys);
  expect(new Set(storedKeys)).toEqual(new Set([signedDocument.signatureKey, ...photoKeys]));
});

test('what a deleted staff member wrote stays under "Former staff"', async () => {
  const {dispatcher, driver} = await server.createFleet();
  const document = await issueWriteUp(dispatcher, driver);

  await dispatcher.call(routes.deleteMe, {body: {confirm: 'DELETE'}});

  const {issuerName} = await driver.call(routes.getDocument, await buildIdInput(document));
  expect(issuerName).toBe('Former staff');
});

test('deletion needs the word DELETE', async () => {
  const {driver} = await server.createFleet();
  expect((await driver.attempt(routes.deleteMe, {body: {confirm: 'yes'}})).status).toBe(400);
});
