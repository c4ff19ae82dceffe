import {randomUUID} from 'node:crypto';
import {LINK_SCOPES, WEBHOOK_EVENT_TYPES, routes} from '@vanside/contract';
import {once} from 'es-toolkit';
import {joinThread} from '../chat';
import {issueWriteUp, uploadSignature} from '../documents';
import {buildScoreFile, importFile, previewFile} from '../imports';
import {inspectionReport} from '../inspections';
import {createLinkClient} from '../link-keys';
import {buildEventRow} from '../safety';

export const OWNER_NAME = 'Zoraida Quintanilla';
export const OWNER_EXTERNAL_ID = 'OWNER-77';
/** In every text that only the driver and HR may read. */
export const HR_ONLY_TEXT = 'A confidential matter';
export const WEEK_START = '2026-12-27';
export const ASSIGNMENT = {routeCode: 'CX142', station: 'DWA7', shiftStart: '09:50'};
export const METRICS = {completionPct: 98, onTimePct: 96, packagesPerStop: 2, safetyEvents: 0};

/**
 * A fleet whose `owner` is the driver that every record belongs to. Each function in `records`
 * creates its record on the first call. `webhookUrl` must be a listener that the test started.
 */
export async function createFixture(server, webhookUrl) {
  const fleet = await server.createFleet();
  const {dispatcher, hr} = fleet;
  const today = fleet.today();
  const [owner, linkKey] = await Promise.all([
    fleet.add({
      name: OWNER_NAME,
      role: 'Driver',
      externalId: OWNER_EXTERNAL_ID,
      payrollId: 'PAY-77',
    }),
    createLinkClient(server, dispatcher, [...LINK_SCOPES]),
  ]);
  const note = `Call ${OWNER_NAME} on ${owner.phone}`;
  const scoreFile = {
    name: `${OWNER_NAME}.csv`,
    ...buildScoreFile(
      `${OWNER_EXTERNAL_ID},${WEEK_START},98,96,2,0`,
      `${OWNER_EXTERNAL_ID},2026-12-20,98,104,2,0`,
    ),
  };

  async function createThread(kind, text) {
    const chat = await joinThread(owner, owner, kind);
    const attachmentKey = await owner.uploadPhoto();
    await chat.say(text, {attachmentKey});
    chat.close();
    return {id: chat.threadId, attachmentKey};
  }

  const records = {
    getAssignment: once(() =>
      dispatcher.call(routes.assignRoute, {params: {id: owner.id, date: today}, body: ASSIGNMENT}),
    ),
    getBagOrder: once(() =>
      owner.call(routes.createBagOrder, {
        body: {clientId: randomUUID(), counts: {standard: 2}, note},
      }),
    ),
    getDocument: once(() => issueWriteUp(dispatcher, owner, {body: note})),
    getSignatureKey: once(() => uploadSignature(owner)),
    getInspection: once(async () => {
      const mirrors = {note, photoKeys: [await owner.uploadPhoto()]};
      const location = {latitude: 47.41, longitude: -122.25};
      return owner.call(routes.submitInspection, {body: inspectionReport({location}, {mirrors})});
    }),
    getDispatchThread: once(() => createThread('Dispatch', note)),
    getHrThread: once(() => createThread('HR', HR_ONLY_TEXT)),
    getAnnouncement: once(() =>
      dispatcher.call(routes.createAnnouncement, {
        body: {clientId: randomUUID(), body: 'Icy roads', audience: 'Everyone'},
      }),
    ),
    getRequest: once(() =>
      owner.call(routes.createRequest, {
        body: {
          type: 'TimeOff',
          startDate: today,
          endDate: today,
          reason: `${HR_ONLY_TEXT}. ${note}`,
        },
      }),
    ),
    getSafetyEvent: once(async () => {
      const items = [buildEventRow({driverExternalId: OWNER_EXTERNAL_ID})];
      await linkKey.call(routes.linkSafetyEvents, {body: {items}});
      return (await owner.call(routes.listSafetyEvents)).items[0];
    }),
    getImportPreview: once(() => previewFile(dispatcher, 'scores', scoreFile)),
    getAppliedImport: once(() => importFile(dispatcher, 'scores', scoreFile)),
    getWebhook: once(() =>
      dispatcher.call(routes.createWebhook, {body: {url: webhookUrl, events: WEBHOOK_EVENT_TYPES}}),
    ),
  };

  async function createAllRecords() {
    // The webhook comes first, so that the other records produce deliveries.
    await records.getWebhook();
    for (const getRecord of Object.values(records)) await getRecord();
  }

  return {
    ...fleet,
    ...records,
    createAllRecords,
    owner,
    linkKey,
    today,
    note,
    scoreFile,
    webhookUrl,
  };
}
