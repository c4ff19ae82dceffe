import {createHash} from 'node:crypto';
import {addDays, routes} from '@vanside/contract';
import {expect, test} from 'vitest';
import {issueWriteUp, signAs, tamperWithDocuments} from '../../../test/documents';
import {startTestServer} from '../../../test/harness';
import {raw, sql} from '../../platform/db';

const {db, services, createFleet} = await startTestServer();
const {driver, hr, today} = await createFleet();

const plan = {kind: 'CorrectiveAction', goals: 'Arrive on time.', dueDate: addDays(today(), 9)};
const signedPlan = async () => signAs(driver, await issueWriteUp(hr, driver, plan), 'Noted.');
const read = id => hr.call(routes.getDocument, {params: {id}});
const expectRefused = statement => expect(db.run(statement)).rejects.toThrow('cannot be changed');

test('anyone who holds the answer and the image can work the seal out again', async () => {
  const sha256 = content => createHash('sha256').update(content).digest('hex');
  const signed = await signedPlan();
  const image = await hr.attempt(routes.getMedia, {params: {key: signed.signatureKey}});
  const fields = 'id driverId issuerId kind createdAt body goals dueDate comment signedAt'.split(
    ' ',
  );
  expect(signed.seal).toBe(
    sha256(JSON.stringify([...fields.map(field => signed[field]), sha256(image.bytes)])),
  );
});

test.each([
  "body = body || '!'",
  "goals = 'None.'",
  'due_date = due_date + 1',
  'comment = null',
  "signed_at = signed_at - interval '1 ms'",
  'driver_id = issuer_id',
])('the database refuses %s on a signed document, and forcing it breaks the seal', async change => {
  const {id} = await signedPlan();
  const statement = sql`update documents set ${raw(change)} where id = ${id}`;
  await expectRefused(statement);
  expect((await read(id)).sealMatches).toBe(true);

  await tamperWithDocuments(db, statement);
  expect((await read(id)).sealMatches).toBe(false);
});

test('changed bytes in the signature image break the seal, and the PDF still opens', async () => {
  const {id, signatureKey} = await signedPlan();
  const image = await services.files.read(signatureKey);
  image[image.length >> 1] ^= 0xff;
  await services.files.write(signatureKey, image);

  expect((await read(id)).sealMatches).toBe(false);
  expect((await hr.attempt(routes.getDocumentPdf, {params: {id}})).status).toBe(200);
});

test('without its image a document stays readable, and its seal is not vouched for', async () => {
  const {id, signatureKey} = await signedPlan();
  await services.files.remove(signatureKey);
  expect(await read(id)).toMatchObject({comment: 'Noted.', sealMatches: null});
});

test('the database keeps the issued text of a pending document too', async () => {
  const {id} = await issueWriteUp(hr, driver);
  await expectRefused(sql`update documents set body = 'Something else.' where id = ${id}`);
  await expectRefused(sql`delete from documents where id = ${id}`);
});

test('the database refuses to drop a signed document or rewrite its trail', async () => {
  const {id} = await signedPlan();
  await expectRefused(sql`delete from documents where id = ${id}`);
  await expectRefused(sql`truncate documents cascade`);
  await expectRefused(sql`update document_trail set at = now() where document_id = ${id}`);
  await expectRefused(
    sql`insert into document_trail (document_id, step, at) values (${id}, 'declined', now())`,
  );
  await expectRefused(sql`delete from document_trail where document_id = ${id}`);
  await expectRefused(sql`truncate document_trail`);
});
