import {routes} from '@vanside/contract';
import {expect, test} from 'vitest';
import {issueWriteUp, signAs, tamperWithDocuments} from '../../../test/documents';
import {startTestServer} from '../../../test/harness';
import {raw, sql} from '../../platform/db';

const {db, createFleet} = await startTestServer();
const {hr, otherDriver, add, today} = await createFleet();

const addDriver = (phone?) => add({name: 'Tomás Nguyễn', role: 'Driver', phone});
const read = ({id}) => hr.call(routes.getDocument, {params: {id}});
const markDeleted = (tx, {id}) =>
  tx.run(sql`
    update people set name = 'Former driver', phone = null, active = false, deleted_at = now()
    where id = ${id}`);
const deleteAccount = driver => driver.call(routes.deleteMe, {body: {confirm: 'DELETE'}});

test('a signed document loses the name and phone, is resealed and keeps its old seal', async () => {
  const driver = await addDriver('+12065550177');
  const document = await issueWriteUp(hr, driver, {
    kind: 'CorrectiveAction',
    body: 'TOMAS missed 5% of calls to (206) 555-0177 \\_[removed]_/',
    goals: 'Mr. Nguyen answers dispatch.',
    dueDate: today(),
  });
  await driver.call(routes.declineDocument, {
    params: {id: document.id},
    body: {reason: 'Try 206.555.0177'},
  });
  const signed = await signAs(driver, document, 'Understood. Tomás');

  await deleteAccount(driver);

  const kept = await read(document);
  expect(kept).toMatchObject({
    driverName: 'Former driver',
    body: '[removed] missed 5% of calls to [removed] \\_[removed]_/',
    goals: 'Mr. [removed] answers dispatch.',
    comment: 'Understood. [removed]',
    signatureKey: signed.signatureKey,
    signedAt: signed.signedAt,
    sealMatches: true,
  });
  expect(kept.trail.slice(2)).toMatchObject([
    {step: 'declined', actorName: 'Former driver', reason: 'Try [removed]'},
    {step: 'signed'},
    {step: 'anonymised', previousSeal: signed.seal},
  ]);
});

test("unsigned documents go, and other drivers' stay", async () => {
  const driver = await addDriver();
  await issueWriteUp(hr, driver);
  const {id} = await issueWriteUp(hr, driver);
  await hr.call(routes.withdrawDocument, {params: {id}, body: {reason: 'Mistake.'}});
  const untouched = await issueWriteUp(hr, otherDriver);

  await deleteAccount(driver);

  expect((await hr.call(routes.listDocuments, {query: {driverId: driver.id}})).items).toEqual([]);
  expect(await read(untouched)).toEqual(untouched);
});

test('a seal that was broken stays broken', async () => {
  const driver = await addDriver();
  const signed = await signAs(driver, await issueWriteUp(hr, driver));
  await tamperWithDocuments(
    db,
    sql`update documents set body = 'Tomás stole.' where id = ${signed.id}`,
  );
  await deleteAccount(driver);
  expect(await read(signed)).toMatchObject({body: '[removed] stole.', sealMatches: false});
});

test('the database allows blanking once, for a deleted account, and nothing beside it', async () => {
  const driver = await addDriver();
  const {id, seal} = await signAs(driver, await issueWriteUp(hr, driver), 'Noted.');
  const keepOldSeal = () =>
    db.run(sql`
      insert into document_trail (document_id, step, at, previous_seal)
      values (${id}, 'anonymised', now(), ${seal})`);
  const anonymiseWith = change =>
    db.run(sql`update documents set anonymised_at = now(), ${raw(change)} where id = ${id}`);
  const expectRefused = attempt => expect(attempt).rejects.toThrow('cannot be changed');
  const blanking = "body = 'Late to [removed] twice.'";

  await expectRefused(keepOldSeal());
  await expectRefused(anonymiseWith(blanking));
  await markDeleted(db, driver);
  await expectRefused(anonymiseWith(blanking));
  await keepOldSeal();
  await expectRefused(anonymiseWith("body = 'Late to [removed] ten times.'"));
  await expectRefused(anonymiseWith('comment = null'));
  await expectRefused(anonymiseWith("goals = '[removed]'"));
  await expectRefused(anonymiseWith('signed_at = now()'));

  expect(await anonymiseWith(blanking)).toBe(1);
  await expectRefused(anonymiseWith("body = '[removed]'"));
  await expectRefused(db.run(sql`delete from documents where id = ${id}`));
});
