import {IMPORT_KINDS, routes} from '@vanside/contract';
import {cloneDeep, flattenObject} from 'es-toolkit';
import {set} from 'es-toolkit/compat';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {buildWorkbook} from '../imports';
import {plainPhoto} from '../pictures';
import {startFixtureServer} from './fixture-server';
import {READ_CASES} from './read-cases';
import {WRITE_CASES} from './write-cases';

const server = await startFixtureServer();

const RUN_OPTIONS = {seed: 2027, numRuns: Number(process.env.FUZZ_RUNS ?? 20), endOnFailure: true};

const WRONG_TYPES = [null, true, 'text', 7, [], [null], {}, {toString: 1}];
const MALFORMED_TEXTS = [
  '',
  ' ',
  'a\0b',
  '%',
  "'; --",
  '__proto__',
  'constructor',
  'x'.repeat(5_000),
];
const MALFORMED_NUMBERS = [-1, 0, 1.5, 2 ** 31, 2 ** 53, 1e308, '1e999'];
const MALFORMED_DATES = [
  '2027-02-30',
  '0000-01-01',
  '0001-01-01',
  '9999-12-31',
  '24:00',
  '9999-12-31T23:59:59-14:00',
];
const DEEP_NESTING = JSON.parse('['.repeat(1_000) + ']'.repeat(1_000));
const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const malformedValues = fc.constantFrom(
  ...WRONG_TYPES,
  ...MALFORMED_TEXTS,
  ...MALFORMED_NUMBERS,
  ...MALFORMED_DATES,
  DEEP_NESTING,
  NIL_UUID,
);

/** The path of every field that `route` declares, and of every nested value in `input`. */
function listFieldPaths(route, {params, query, body}) {
  const declaredPaths = ['params', 'query', 'body'].flatMap(part =>
    Object.keys(route[part]?.fields ?? {}).map(field => `${part}.${field}`),
  );
  const nestedPaths = Object.keys(flattenObject({params, query, body})).filter(path =>
    path.includes('.'),
  );
  return [...new Set([...declaredPaths, ...nestedPaths])];
}

const casesWithInput = Object.entries({...READ_CASES, ...WRITE_CASES}).filter(
  ([routeName]) => listFieldPaths(routes[routeName], {}).length > 0,
);

test.each(casesWithInput)(
  '%s gives no 5xx for a malformed field',
  async (routeName, [policy, buildInput]) => {
    const route = routes[routeName];
    const fixture = await server.createFleetFixture();
    const actorName = ['hr', 'owner', 'linkKey'].find(name => policy[name] === 'success');
    const actor = fixture[actorName] ?? server.anonymous;
    const buildValidInput = async () => cloneDeep((await buildInput?.(fixture)) ?? {});
    const fieldPaths = fc.constantFrom(...listFieldPaths(route, await buildValidInput()));

    await fc.assert(
      fc.asyncProperty(fieldPaths, malformedValues, async (path, value) => {
        // An empty path segment addresses a different route.
        fc.pre(value !== '' || !path.startsWith('params.'));
        const isJsonField = path.startsWith('body.') && !route.upload;
        const encodedValue =
          isJsonField || typeof value === 'string' ? value : JSON.stringify(value);
        const {status} = await actor.attempt(
          route,
          set(await buildValidInput(), path, encodedValue),
        );
        expect(status).toBeLessThan(500);
      }),
      RUN_OPTIONS,
    );
  },
);

test.each([
  '{',
  'null',
  '[]',
  '{"reason":"\\ud800 lone surrogate"}',
  '{"reason":' + '['.repeat(100_000) + ']'.repeat(100_000) + '}',
])('malformed JSON body %# gives 400', async raw => {
  const {driver} = await server.createFleet();
  expect((await driver.attempt(routes.declineDocument, {params: {id: NIL_UUID}, raw})).status).toBe(
    400,
  );
});

/** Copies of `content` with a run of bytes overwritten. */
const buildCorruptCopies = content =>
  fc
    .tuple(fc.nat(content.length - 1), fc.uint8Array({minLength: 4, maxLength: 40}))
    .map(([offset, bytes]) => {
      const copy = Buffer.from(content);
      Buffer.from(bytes).copy(copy, offset);
      return copy;
    });

test('a corrupt workbook gives no 5xx', async () => {
  const {hr} = await server.createFleet();
  const workbooks = buildCorruptCopies(
    await buildWorkbook([
      ['Name', 'Phone'],
      ['Ana Ruiz', '2065550142'],
    ]),
  );

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...IMPORT_KINDS), workbooks, async (kind, content) => {
      const {status} = await hr.attempt(routes.previewImport, {
        params: {kind},
        file: {name: 'export.xlsx', content},
      });
      expect(status).toBeLessThan(500);
    }),
    RUN_OPTIONS,
  );
});

test('a corrupt photo gives no 5xx', async () => {
  const {driver} = await server.createFleet();

  await fc.assert(
    fc.asyncProperty(buildCorruptCopies(await plainPhoto()), async content => {
      const {status} = await driver.attempt(routes.uploadMedia, {
        file: {name: 'photo.jpg', content},
      });
      expect(status).toBeLessThan(500);
    }),
    RUN_OPTIONS,
  );
});

test('a malformed socket frame is rejected, and the socket stays open', async () => {
  const socket = await (await server.createFleet()).driver.connect();
  const fields = fc.constantFrom('threadId', 'clientId', 'body', 'attachmentKey');

  await fc.assert(
    fc.asyncProperty(fields, malformedValues, async (field, value) => {
      socket.send('message.send', {
        threadId: NIL_UUID,
        clientId: NIL_UUID,
        body: 'Hi',
        [field]: value,
      });
      expect((await socket.next('message.rejected')).status).toBeLessThan(500);
    }),
    RUN_OPTIONS,
  );
});
