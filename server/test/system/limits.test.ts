import {randomUUID} from 'node:crypto';
import {limits, routes} from '@vanside/contract';
import {describe, expect, test} from 'vitest';
import {startTestServer} from '../harness';
import {inspectionReport} from '../inspections';
import {createLinkClient} from '../link-keys';

// The limits on frames, messages, photos, clips and import files are tested beside their features.

const server = await startTestServer();
const {driver, hr, add} = await server.createFleet();
const linkKey = await createLinkClient(server, hr, ['scores']);

const padJson = (value, byteCount) => ({raw: JSON.stringify(value).padEnd(byteCount)});

async function submitInspectionWithPhotos(photoCount) {
  const inspector = await add({name: 'Ana Ruiz', role: 'Driver'});
  const photoKeys = await Promise.all(
    Array.from({length: photoCount}, () => inspector.uploadPhoto()),
  );
  return inspector.attempt(routes.submitInspection, {
    body: inspectionReport({}, {tires: {note: 'Flat', photoKeys}}),
  });
}

const LIMIT_CASES = [
  ['jsonBytes', '1 MB', size => driver.attempt(routes.updateMe, padJson({}, size))],
  [
    'linkBatchBytes',
    '5 MB',
    size => linkKey.attempt(routes.linkScores, padJson({items: [{}]}, size)),
  ],
  [
    'linkBatchRows',
    '5,000',
    size => linkKey.attempt(routes.linkScores, {body: {items: Array(size).fill({})}}),
  ],
  [
    'noteChars',
    '1,000',
    size =>
      driver.attempt(routes.createBagOrder, {
        body: {clientId: randomUUID(), counts: {standard: 1}, note: 'x'.repeat(size)},
      }),
  ],
  [
    'documentChars',
    '20,000',
    size =>
      hr.attempt(routes.issueDocument, {
        body: {driverId: driver.id, kind: 'WriteUp', body: 'x'.repeat(size)},
      }),
  ],
  ['photosPerInspectionItem', '4 photos', submitInspectionWithPhotos],
  ['pageRows', '100', size => hr.attempt(routes.listPeople, {query: {limit: size}})],
];

describe.each(LIMIT_CASES)('%s', (limitName, expectedText, sendWithSize) => {
  test('input at the limit is accepted', async () => {
    expect((await sendWithSize(limits[limitName])).status).toBeLessThan(300);
  });

  test('input past the limit is refused with the limit named', async () => {
    const {body} = await sendWithSize(limits[limitName] + 1);
    expect(body.error.message).toContain(expectedText);
  });
});
