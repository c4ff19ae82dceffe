import {randomUUID} from 'node:crypto';
import {routes} from '@vanside/contract';
import {inspectionReport} from '../inspections';
import {unusedPhone} from '../people';
import {plainPhoto} from '../pictures';
import {buildEventRow, buildMp4} from '../safety';
import * as policy from './access-policies';
import {ASSIGNMENT, METRICS, WEEK_START, type Fixture} from './fixture';
import {buildIdInput, buildOwnerDayInput, type RouteCases} from './route-case';

const REASON = {reason: 'It was not my route.'};
const UNKNOWN_TOKEN = {refreshToken: 'unknown'};

const buildCreateInput = (body: object) => ({body: {clientId: randomUUID(), ...body}});
const buildBatchInput = ({owner}: Fixture, row: object) => ({
  body: {items: [{...row, driverExternalId: owner.externalId}]},
});
const buildOrderIdsInput = async ({getBagOrder}: Fixture) => ({
  body: {ids: [(await getBagOrder()).id]},
});
const buildWebhookBody = (url: string) => ({url, events: ['call_out.made']});

async function buildScoreInput({owner, getAppliedImport}: Fixture, body?: object) {
  await getAppliedImport();
  return {params: {id: owner.id, weekStart: WEEK_START}, body};
}

async function buildFulfilledOrderIdsInput(fixture: Fixture) {
  const input = await buildOrderIdsInput(fixture);
  await fixture.hr.call(routes.fulfillBagOrders, input);
  return input;
}

async function createNotification({owner, getAssignment}: Fixture) {
  await getAssignment();
  return (await owner.call(routes.listNotifications)).items[0];
}

async function createDispute({owner, getSafetyEvent}: Fixture) {
  return owner.call(routes.disputeSafetyEvent, await buildIdInput(getSafetyEvent(), REASON));
}

async function createDelivery({hr, getWebhook}: Fixture) {
  const input = await buildIdInput(getWebhook());
  await hr.call(routes.testWebhook, input);
  return (await hr.call(routes.listWebhookDeliveries, input)).items[0];
}

export const WRITE_CASES: RouteCases = {
  requestPin: [policy.PUBLIC, () => ({body: {phone: unusedPhone()}})],
  verifyPin: [policy.UNAUTHENTICATED, () => ({body: {phone: unusedPhone(), pin: '000000'}})],
  refreshTokens: [policy.UNAUTHENTICATED, () => ({body: UNKNOWN_TOKEN})],
  signOut: [policy.PUBLIC, () => ({body: UNKNOWN_TOKEN})],
  updateMe: [policy.ANY_PERSON, () => ({body: {notifyHR: false}})],
  deleteMe: [policy.ANY_PERSON, () => ({body: {confirm: 'DELETE'}})],
  uploadMedia: [
    policy.ANY_PERSON,
    async () => ({file: {name: 'photo.jpg', content: await plainPhoto()}}),
  ],

  updateFleet: [policy.ANY_STAFF, () => ({body: {leadMinutes: 30}})],
  addPerson: [
    policy.ANY_STAFF,
    () => ({body: {name: 'Ana Ruiz', phone: unusedPhone(), role: 'Driver'}}),
  ],
  updatePerson: [policy.FLEET_STAFF, ({owner}) => buildIdInput(owner, {payrollId: '1'})],
  clearSignInLock: [policy.FLEET_STAFF, ({owner}) => buildIdInput(owner)],

  assignRoute: [
    policy.FLEET_STAFF,
    fixture => buildOwnerDayInput(fixture, {...ASSIGNMENT, wave: '2'}),
  ],
  removeAssignment: [policy.FLEET_STAFF, buildOwnerDayInput],
  handOverAssignment: [
    policy.FLEET_STAFF,
    fixture => buildOwnerDayInput(fixture, {driverId: fixture.driver.id}),
  ],
  markAssignmentSeen: [
    policy.OWNER,
    ({getAssignment}) => buildIdInput(getAssignment(), {version: 1}),
  ],

  submitInspection: [policy.ANY_DRIVER, () => ({body: inspectionReport()})],
  resolveDefect: [
    policy.FLEET_STAFF,
    async ({getInspection}) =>
      buildIdInput((await getInspection()).defects[0], {resolution: 'Repaired'}),
  ],

  createBagOrder: [policy.ANY_DRIVER, () => buildCreateInput({counts: {standard: 1}})],
  cancelBagOrder: [policy.OWNER, ({getBagOrder}) => buildIdInput(getBagOrder())],
  fulfillBagOrder: [policy.FLEET_STAFF, ({getBagOrder}) => buildIdInput(getBagOrder(), {})],
  fulfillBagOrders: [policy.ANY_STAFF, buildOrderIdsInput],
  reopenBagOrders: [policy.FLEET_STAFF, buildFulfilledOrderIdsInput],
  addBagType: [policy.ANY_STAFF, () => ({body: {name: randomUUID().slice(0, 8), drawing: 'sack'}})],
  changeBagType: [policy.ANY_STAFF, () => ({params: {key: 'oversize'}, body: {retired: true}})],

  markThreadRead: [
    policy.HIDDEN_FROM_DISPATCH,
    ({getHrThread}) => buildIdInput(getHrThread(), {seq: 1}),
  ],
  waiveReply: [
    policy.FLEET_STAFF,
    ({getDispatchThread}) => buildIdInput(getDispatchThread(), {seq: 1}),
  ],
  createAnnouncement: [
    policy.ANY_STAFF,
    () => buildCreateInput({body: 'Icy roads', audience: 'Everyone'}),
  ],
  markNotificationRead: [
    policy.HIDDEN_FROM_STAFF,
    fixture => buildIdInput(createNotification(fixture)),
  ],
  markAllNotificationsRead: [policy.ANY_PERSON],

  issueDocument: [
    policy.FLEET_STAFF,
    ({owner}) => buildCreateInput({driverId: owner.id, kind: 'WriteUp', body: 'Late twice.'}),
  ],
  signDocument: [
    policy.OWNER,
    async ({getDocument, getSignatureKey}) =>
      buildIdInput(getDocument(), {signatureKey: await getSignatureKey()}),
  ],
  declineDocument: [policy.OWNER, ({getDocument}) => buildIdInput(getDocument(), REASON)],
  withdrawDocument: [policy.FLEET_STAFF, ({getDocument}) => buildIdInput(getDocument(), REASON)],

  createRequest: [policy.ANY_DRIVER, () => buildCreateInput({type: 'Concern', ...REASON})],
  cancelRequest: [policy.OWNER, ({getRequest}) => buildIdInput(getRequest())],
  decideRequest: [
    policy.FLEET_HR,
    ({getRequest}) => buildIdInput(getRequest(), {status: 'Approved'}),
  ],

  saveScore: [policy.FLEET_STAFF, fixture => buildScoreInput(fixture, {onTimePct: 90})],
  removeScore: [policy.FLEET_STAFF, buildScoreInput],
  confirmNoEvents: [policy.ANY_STAFF, () => ({body: {weekStart: WEEK_START}})],
  previewImport: [
    policy.ANY_STAFF,
    ({scoreFile}) => ({params: {kind: 'scores'}, file: {...scoreFile, name: 'scores.csv'}}),
  ],
  reviseImport: [
    policy.FLEET_STAFF,
    ({getImportPreview}) => buildIdInput(getImportPreview(), {noEvents: true}),
  ],
  applyImport: [policy.FLEET_STAFF, ({getImportPreview}) => buildIdInput(getImportPreview())],

  createSafetyEvent: [
    policy.FLEET_STAFF,
    ({owner}) => buildCreateInput({...buildEventRow(), driverId: owner.id}),
  ],
  reviewSafetyEvent: [policy.OWNER, ({getSafetyEvent}) => buildIdInput(getSafetyEvent())],
  disputeSafetyEvent: [policy.OWNER, ({getSafetyEvent}) => buildIdInput(getSafetyEvent(), REASON)],
  decideSafetyEvent: [
    policy.FLEET_STAFF,
    fixture =>
      buildIdInput(createDispute(fixture), {outcome: 'Dismissed', comment: 'You are right.'}),
  ],

  createLinkKey: [policy.ANY_STAFF, () => ({body: {name: 'Router', scopes: ['routing']}})],
  revokeLinkKey: [policy.FLEET_STAFF, ({linkKey}) => buildIdInput(linkKey)],
  linkPeople: [
    policy.ANY_KEY,
    ({owner}) => ({
      body: {items: [{externalId: owner.externalId, name: 'Ana Ruiz', phone: unusedPhone()}]},
    }),
  ],
  linkAssignments: [
    policy.ANY_KEY,
    fixture => buildBatchInput(fixture, {...ASSIGNMENT, date: fixture.today}),
  ],
  linkScores: [
    policy.ANY_KEY,
    fixture => buildBatchInput(fixture, {...METRICS, weekStart: WEEK_START}),
  ],
  linkSafetyEvents: [policy.ANY_KEY, fixture => buildBatchInput(fixture, buildEventRow())],
  linkSafetyVideo: [
    policy.FLEET_KEY,
    async ({getSafetyEvent}) => ({
      params: {externalId: (await getSafetyEvent()).externalId},
      raw: buildMp4(),
    }),
  ],

  createWebhook: [
    policy.ANY_STAFF,
    ({webhookUrl}) => ({body: buildWebhookBody(`${webhookUrl}/${randomUUID()}`)}),
  ],
  updateWebhook: [
    policy.FLEET_STAFF,
    ({getWebhook, webhookUrl}) => buildIdInput(getWebhook(), buildWebhookBody(webhookUrl)),
  ],
  deleteWebhook: [policy.FLEET_STAFF, ({getWebhook}) => buildIdInput(getWebhook())],
  testWebhook: [policy.FLEET_STAFF, ({getWebhook}) => buildIdInput(getWebhook())],
  resendFailedWebhookDeliveries: [policy.FLEET_STAFF, ({getWebhook}) => buildIdInput(getWebhook())],
  resendWebhookDelivery: [policy.FLEET_STAFF, fixture => buildIdInput(createDelivery(fixture))],
};
