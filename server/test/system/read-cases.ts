import {addDays} from '@vanside/contract';
import * as policy from './access-policies';
import {WEEK_START, type Fixture} from './fixture';
import {buildIdInput, buildOwnerDayInput, type RouteCases} from './route-case';

const buildPeriodInput = ({today}: Fixture) => ({
  query: {from: addDays(today, -13), to: today, allowPartial: true},
});

export const READ_CASES: RouteCases = {
  checkHealth: [policy.PUBLIC],
  getMe: [policy.ANY_PERSON],
  getToday: [policy.ANY_DRIVER],
  getFleet: [policy.ANY_STAFF],
  getRoster: [policy.ANY_STAFF],
  listChanges: [policy.ANY_STAFF, ({owner}) => ({query: {personId: owner.id}})],
  listPeople: [policy.ANY_STAFF],
  listDriverNames: [policy.ANY_STAFF],
  getPerson: [policy.FLEET_STAFF, ({owner}) => buildIdInput(owner)],

  getMyAssignment: [policy.ANY_DRIVER],
  listUpcomingAssignments: [policy.FLEET_STAFF, ({owner}) => buildIdInput(owner)],
  getAssignmentWarnings: [policy.FLEET_STAFF, buildOwnerDayInput],
  getAssignmentSuggestions: [policy.FLEET_STAFF, buildOwnerDayInput],

  listInspections: [policy.ANY_PERSON],
  getInspection: [policy.OWNER_OR_STAFF, ({getInspection}) => buildIdInput(getInspection())],
  listFailedInspections: [policy.ANY_STAFF],
  countFailedInspections: [policy.ANY_STAFF],
  listVans: [policy.ANY_PERSON],

  listBagTypes: [policy.ANY_PERSON],
  listBagOrders: [policy.ANY_PERSON],
  listOpenBagOrders: [policy.ANY_STAFF],
  getPickList: [policy.ANY_STAFF],
  listFulfilledBagOrders: [policy.ANY_STAFF],
  getFulfilledBagTotals: [policy.ANY_STAFF, buildPeriodInput],

  listThreads: [policy.ANY_PERSON],
  getThread: [policy.HIDDEN_FROM_DISPATCH, ({getHrThread}) => buildIdInput(getHrThread())],
  listMessages: [policy.HIDDEN_FROM_DISPATCH, ({getHrThread}) => buildIdInput(getHrThread())],
  getMedia: [
    policy.HIDDEN_FROM_DISPATCH,
    async ({getHrThread}) => ({params: {key: (await getHrThread()).attachmentKey}}),
  ],
  getInboxCounts: [policy.ANY_STAFF],
  listAudiences: [policy.ANY_STAFF],
  listAnnouncements: [policy.ANY_STAFF],
  getAnnouncement: [policy.FLEET_STAFF, ({getAnnouncement}) => buildIdInput(getAnnouncement())],
  listRecipients: [policy.FLEET_STAFF, ({getAnnouncement}) => buildIdInput(getAnnouncement())],

  listDocuments: [policy.ANY_PERSON],
  countDocuments: [policy.ANY_STAFF],
  getDocument: [policy.OWNER_OR_STAFF, ({getDocument}) => buildIdInput(getDocument())],
  getDocumentPdf: [policy.OWNER_OR_STAFF, ({getDocument}) => buildIdInput(getDocument())],

  listRequests: [policy.ANY_DRIVER_OR_HR],
  getRequest: [policy.OWNER_OR_HR, ({getRequest}) => buildIdInput(getRequest())],
  listApprovals: [policy.ANY_HR],
  countApprovals: [policy.ANY_HR],

  listScores: [policy.ANY_PERSON],
  getScoreWeek: [policy.ANY_STAFF, () => ({query: {weekStart: WEEK_START}})],
  listDriverScores: [policy.FLEET_STAFF, ({owner}) => buildIdInput(owner)],
  listImports: [policy.ANY_STAFF],
  listImportProblems: [
    policy.FLEET_STAFF,
    ({getAppliedImport}) => buildIdInput(getAppliedImport()),
  ],

  listSafetyEvents: [policy.ANY_PERSON],
  getSafetyEvent: [policy.OWNER_OR_STAFF, ({getSafetyEvent}) => buildIdInput(getSafetyEvent())],
  getSafetySummary: [policy.ANY_DRIVER],
  countSafetyDisputes: [policy.ANY_STAFF],

  listNotifications: [policy.ANY_PERSON],
  getUnreadNotifications: [policy.ANY_PERSON],

  getConnections: [policy.ANY_STAFF],
  listLinkKeys: [policy.ANY_STAFF],
  listWebhooks: [policy.ANY_STAFF],
  listWebhookDeliveries: [policy.FLEET_STAFF, ({getWebhook}) => buildIdInput(getWebhook())],
  getPayroll: [policy.ANY_STAFF, buildPeriodInput],
  exportPayroll: [policy.ANY_STAFF, buildPeriodInput],
  getMyPayDays: [policy.ANY_DRIVER, buildPeriodInput],
  getLinkPayroll: [policy.ANY_KEY, buildPeriodInput],
};
