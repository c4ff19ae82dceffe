import {routes, type ImportPreview} from '@vanside/contract';
import {expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';
import {FILE_FORMATS, importFile, joinLines, previewFile} from '../../../test/imports';
import {unusedPhone} from '../../../test/people';

const server = await startTestServer();

async function importLines(...lines: string[]): Promise<ImportPreview> {
  const {dispatcher} = await server.createFleet();
  return importFile(dispatcher, 'roster', {content: joinLines(...lines)});
}

test.each(FILE_FORMATS)("reads the retailer's roster as $extension", async ({encodeRows}) => {
  const {dispatcher} = await server.createFleet();
  const [anaPhone, jonPhone, workPhone] = [unusedPhone(), unusedPhone(), unusedPhone()];
  const content = await encodeRows([
    ['Name and ID', 'TransporterID', 'Work Phone Number', 'Personal Phone Number', 'Status'],
    ['Ana Muñoz', 'A9T01', workPhone, Number(anaPhone.slice(2)), 'ACTIVE'],
    ["Jon O'Hara", 'A9T02', workPhone, jonPhone, 'INACTIVE'],
    ['Priya Nair', 'A9T03', workPhone, '4410', 'ACTIVE'],
  ]);
  const {rows} = await importFile(dispatcher, 'roster', {content});
  const {items: people} = await dispatcher.call(routes.listPeople);
  const findPerson = (id: string) => people.find(({externalId}) => externalId === id);

  expect(rows).toMatchObject([
    {status: 'new'},
    {status: 'new'},
    {title: 'Priya Nair', problem: expect.stringMatching(/full phone number.*4410/)},
  ]);
  expect(['A9T01', 'A9T02', 'A9T03'].map(findPerson)).toMatchObject([
    {name: 'Ana Muñoz', phone: anaPhone, role: 'Driver', active: true},
    {name: "Jon O'Hara", phone: jonPhone, role: 'Driver', active: false},
    undefined,
  ]);
});

test('a preview adds nobody', async () => {
  const {dispatcher} = await server.createFleet();
  const content = joinLines('Name,Phone', `Ana Ruiz,${unusedPhone()}`);
  await previewFile(dispatcher, 'roster', {content});

  expect((await dispatcher.call(routes.listDriverNames)).drivers).toHaveLength(2);
});

test('a person who is absent from the file stays active', async () => {
  const {dispatcher, otherDriver} = await server.createFleet();
  await importFile(dispatcher, 'roster', {content: joinLines('Name,Driver ID', 'Maya Lee,D-001')});

  expect((await otherDriver.attempt(routes.getMe)).status).toBe(200);
});

test('the preview warns of a deactivation', async () => {
  const {rows} = await importLines('Driver ID,Status', 'D-001,Terminated');
  expect(rows).toMatchObject([
    {title: 'Maya Chen', warnings: ['This deactivates them and signs them out.']},
  ]);
});

test.each([
  ['Name', '"Ruiz, Ana"', 'Ana Ruiz'],
  ['Name', '"Sam Bell, Jr."', 'Sam Bell, Jr.'],
  ['Last name,First name', 'Ruiz,Ana', 'Ana Ruiz'],
])('header %s with %s gives the name %s', async (headers, cells, expectedName) => {
  const {rows} = await importLines(`${headers},Phone`, `${cells},${unusedPhone()}`);
  expect(rows[0]?.values.name).toBe(expectedName);
});

test('a row with neither an ID nor a phone is a problem', async () => {
  const {rows} = await importLines('Name,Status', 'Ana Ruiz,Inactive');
  expect(rows[0]?.problem).toBe('This row has no personal phone number.');
});

test("a dispatcher's file cannot grant the HR role", async () => {
  const {rows} = await importLines('Name,Phone,Role', `Ana Ruiz,${unusedPhone()},HR`);
  expect(rows[0]?.problem).toBe('Only HR can give someone the HR role.');
});
