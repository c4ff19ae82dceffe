import {readFileSync} from 'node:fs';
import {expect, test} from 'vitest';
import {OPENAPI_FILE, buildOpenApiDocument} from './document';

const committedDocument = JSON.parse(readFileSync(OPENAPI_FILE, 'utf8'));
const {paths, webhooks} = committedDocument;

const EXPECTED_OPERATIONS = [
  ['put', '/link/assignments', 'routing'],
  ['get', '/link/payroll', 'payroll'],
  ['put', '/link/people', 'roster'],
  ['put', '/link/safety-events', 'safety'],
  ['put', '/link/safety-events/{externalId}/video', 'safety'],
  ['put', '/link/scores', 'scores'],
] as const;

test('docs/openapi.json is current (regenerate it with `npm run openapi`)', () => {
  expect(committedDocument).toEqual(buildOpenApiDocument());
});

test('lists the link routes and no others', () => {
  expect(Object.keys(paths).toSorted()).toEqual(EXPECTED_OPERATIONS.map(([, path]) => path));
});

test.each(EXPECTED_OPERATIONS)('%s %s requires the %s scope', (method, path, scope) => {
  expect(paths[path][method].security).toEqual([{linkKey: [scope]}]);
});

test("a batch body describes its rows' fields, formats and limit", () => {
  const {schema} = paths['/link/assignments'].put.requestBody.content['application/json'];
  expect(schema.properties.items).toMatchObject({
    type: 'array',
    maxItems: 5_000,
    items: {
      required: ['routeCode', 'station', 'shiftStart', 'driverExternalId', 'date'],
      properties: {date: {type: 'string', format: 'date'}, vanId: {type: ['string', 'null']}},
    },
  });
});

test('payroll describes its query parameters', () => {
  expect(paths['/link/payroll'].get.parameters).toMatchObject([
    {name: 'from', in: 'query', required: true},
    {name: 'to', in: 'query', required: true},
    {name: 'allowPartial', required: false, schema: {type: 'boolean'}},
    {name: 'format', required: false, schema: {enum: ['json', 'csv', 'adp'], default: 'json'}},
  ]);
});

test('the clip upload has a path parameter, an MP4 body and an empty response', () => {
  expect(paths['/link/safety-events/{externalId}/video'].put).toMatchObject({
    parameters: [{name: 'externalId', in: 'path', required: true}],
    requestBody: {content: {'video/mp4': {}}},
    responses: {204: {}},
  });
});

test("a webhook describes the common fields and its event's own", () => {
  const {schema} = webhooks['call_out.made'].post.requestBody.content['application/json'];
  expect(schema.properties.data.required).toEqual([
    'fleetId',
    'personId',
    'externalId',
    'payrollId',
    'requestId',
    'date',
  ]);
});
