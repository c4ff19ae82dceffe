import {routes} from '@vanside/contract';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {issueWriteUp, signAs, uploadSignature} from '../../../test/documents';
import {startTestServer} from '../../../test/harness';
import {startWebhookReceiver} from '../../../test/webhooks';

const server = await startTestServer({allowedHosts: ['127.0.0.1']});
const {driver, otherDriver, dispatcher, hr} = await server.createFleet();

const sign = (person, {id}, signatureKey) =>
  person.attempt(routes.signDocument, {params: {id}, body: {signatureKey}});
const read = ({id}) => hr.call(routes.getDocument, {params: {id}});
const stepsOf = ({trail}) => trail.map(({step}) => step);
const picture = shapes =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="600" height="240">${shapes}</svg>`),
  )
    .png()
    .toBuffer();

test('signing stores the image, the comment and the time, for staff to see', async () => {
  const signed = await signAs(driver, await issueWriteUp(hr, driver), 'The gate was shut.');

  expect(await read(signed)).toMatchObject({
    status: 'Signed',
    comment: 'The gate was shut.',
    signedAt: signed.trail.at(-1).at,
    sealMatches: true,
  });
  const image = await dispatcher.attempt(routes.getMedia, {params: {key: signed.signatureKey}});
  expect(image.status).toBe(200);
});

test('ten simultaneous signs give one signature and one webhook', async () => {
  const fleet = await server.createFleet();
  const receiver = await startWebhookReceiver(fleet.hr);
  const document = await issueWriteUp(fleet.hr, fleet.driver);
  const keys = await Promise.all(Array.from({length: 10}, () => uploadSignature(fleet.driver)));

  const answers = await Promise.all(keys.map(key => sign(fleet.driver, document, key)));

  const statuses = answers.map(({status}) => status);
  expect(statuses.toSorted()).toEqual([200, ...Array(9).fill(409)]);
  const stored = await fleet.hr.call(routes.getDocument, {params: {id: document.id}});
  expect(stored.signatureKey).toBe(keys[statuses.indexOf(200)]);
  expect(stepsOf(stored)).toEqual(['issued', 'opened', 'signed']);
  expect(await receiver.listDeliveries()).toMatchObject([{type: 'document.signed'}]);
});

test('a retry after a lost reply succeeds and changes nothing', async () => {
  const [document, key] = [await issueWriteUp(hr, driver), await uploadSignature(driver)];
  const first = await sign(driver, document, key);
  const retry = await sign(driver, document, key);
  expect([retry.status, retry.body]).toEqual([200, first.body]);
});

test.each([
  ['a transparent image', ''],
  ['a white image', '<rect width="600" height="240" fill="white"/>'],
  ['a black image', '<rect width="600" height="240"/>'],
  ['a single dot', '<circle cx="300" cy="120" r="8"/>'],
])('%s is refused', async (_name, shapes) => {
  const document = await issueWriteUp(hr, driver);
  const refused = await sign(
    driver,
    document,
    await uploadSignature(driver, await picture(shapes)),
  );
  expect([refused.status, refused.body.error.message]).toEqual([
    400,
    'That signature is empty. Draw it again.',
  ]);
  expect((await read(document)).status).toBe('Pending');
});

test('one thin line is enough', async () => {
  const line = await picture('<path d="M100 100h60" stroke="navy"/>');
  const answer = await sign(
    driver,
    await issueWriteUp(hr, driver),
    await uploadSignature(driver, line),
  );
  expect(answer.status).toBe(200);
});

test("someone else's image is refused", async () => {
  const document = await issueWriteUp(hr, driver);
  for (const uploader of [otherDriver, dispatcher]) {
    expect((await sign(driver, document, await uploadSignature(uploader))).status).toBe(400);
  }
});

test('nobody signs for a driver', async () => {
  const document = await issueWriteUp(hr, driver);
  const statusOf = async person =>
    (await sign(person, document, await uploadSignature(person))).status;
  expect(await Promise.all([dispatcher, hr, otherDriver].map(statusOf))).toEqual([403, 403, 404]);
});

test('a withdrawn document can be neither signed nor declined', async () => {
  const document = await issueWriteUp(hr, driver);
  const input = {params: {id: document.id}, body: {reason: 'Wrong driver.'}};
  await hr.call(routes.withdrawDocument, input);

  expect((await sign(driver, document, await uploadSignature(driver))).status).toBe(409);
  expect((await driver.attempt(routes.declineDocument, input)).status).toBe(409);
});

test('a driver who declined can still sign, and the trail keeps both', async () => {
  const document = await issueWriteUp(hr, driver);
  const input = {params: {id: document.id}, body: {reason: 'I was off that day.'}};
  const declined = await driver.call(routes.declineDocument, input);
  expect(declined).toMatchObject({status: 'Pending', declinedAt: expect.any(String)});
  expect((await driver.attempt(routes.declineDocument, input)).status).toBe(409);

  const signed = await signAs(driver, document);
  expect(stepsOf(signed)).toEqual(['issued', 'opened', 'declined', 'signed']);
  expect(signed.trail[2].reason).toBe('I was off that day.');
});

test('the trail names the sign-in behind each step, also after signing out', async () => {
  const document = await issueWriteUp(hr, driver);
  await driver.call(routes.getDocument, {params: {id: document.id}});
  const secondPhone = await server.signIn(driver);
  await signAs(secondPhone, document);
  await server.anonymous.call(routes.signOut, {body: {refreshToken: secondPhone.refreshToken}});

  const [, opened, signed] = (await read(document)).trail;
  expect(signed.signInId).not.toBe(opened.signInId);
  expect(Date.parse(signed.signedInAt)).toBeGreaterThan(Date.parse(opened.signedInAt));
});
