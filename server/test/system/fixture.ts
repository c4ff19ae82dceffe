import {randomUUID} from 'node:crypto';
import {WEBHOOK_EVENT_TYPES, routes, type ThreadKind} from '@vanside/contract';
import {once} from 'es-toolkit';
import {joinThread} from '../chat';
import type {Client} from '../client';
import {issueWriteUp, uploadSignature} from '../documents';
import {buildScoreFile, importFile, previewFile} from '../imports';
import {inspectionReport} from '../inspections';
import type {PersonClient} from '../person-client';
import {buildEventRow} from '../safety';

/** In every text that only the driver and HR may read. */
export const HR_ONLY_TEXT = 'A confidential matter';
export const WEEK_START = '2026-12-27';
export const ASSIGNMENT = {routeCode: 'CX142', station: 'DWA7', shiftStart: '09:50'};
export const METRICS = {completionPct: 98, onTimePct: 96, packagesPerStop: 2, safetyEvents: 0};

interface FixtureOptions {
  /** The driver that every record belongs to. */
  owner: PersonClient & {name: string; phone: string; externalId: string | null};
  /** A second driver, with no route today. */
  driver: {id: string};
  dispatcher: Client;
  hr: Client;
  linkKey: Client & {id: string};
  today: string;
  /** The URL of a loopback listener that the caller started. */
  webhookUrl: string;
}

export type Fixture = ReturnType<typeof createFixture>;

/** One record from each feature. Each `get…` function creates its record on the first call. */
export function createFixture(options: FixtureOptions) {
  const {owner, dispatcher, linkKey, today, webhookUrl} = options;
  const note = `Call ${owner.name} on ${owner.phone}`;
  const scoreFile = {
    name: `${owner.name}.csv`,
    ...buildScoreFile(
      `${owner.externalId},${WEEK_START},98,96,2,0`,
      `${owner.externalId},2026-12-20,98,104,2,0`,
    ),
  };

  async function createThread(kind: ThreadKind, text: string) {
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
      const items = [buildEventRow({driverExternalId: String(owner.externalId)})];
      await linkKey.call(routes.linkSafetyEvents, {body: {items}});
      const [event] = (await owner.call(routes.listSafetyEvents)).items;
      if (!event) throw new Error(`Expected a safety event for driver ${owner.id}.`);
      return event;
    }),
    getImportPreview: once(() => previewFile(dispatcher, 'scores', scoreFile)),
    getAppliedImport: once(() => importFile(dispatcher, 'scores', scoreFile)),
    getWebhook: once(() =>
      dispatcher.call(routes.createWebhook, {
        body: {url: webhookUrl, events: [...WEBHOOK_EVENT_TYPES]},
      }),
    ),
  };

  async function createAllRecords() {
    // The webhook comes first, so that the other records produce deliveries.
    await records.getWebhook();
    for (const getRecord of Object.values(records)) await getRecord();
  }

  return {...options, ...records, createAllRecords, note, scoreFile};
}
