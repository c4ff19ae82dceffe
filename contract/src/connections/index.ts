import {object, type InferType} from 'yup';
import {STAFF, aDate, aNumber, aString, anInstant, route} from '../core';
import {importRecord} from '../imports';

export const RECENT_SAFETY_EVENT_DAYS = 7;

const lastImport = importRecord.nullable();

const connectionsSchema = object({
  /** Active drivers. The counts of missing ids cover the same drivers. */
  driverCount: aNumber,
  routing: object({
    lastImport,
    lastRosterImport: lastImport,
    todayRouteCount: aNumber,
    tomorrowRouteCount: aNumber,
    missingExternalIdCount: aNumber,
  }),
  payroll: object({
    lastExport: object({
      from: aDate,
      to: aDate,
      /** The name of the staff member or of the link key. */
      exportedBy: aString,
      exportedAt: anInstant,
    }).nullable(),
    missingPayrollIdCount: aNumber,
  }),
  safety: object({
    lastImport,
    recentEventCount: aNumber,
    recentClipCount: aNumber,
    failedClipCount: aNumber,
  }),
  scorecard: object({
    lastImport,
    latestWeek: object({
      weekStart: aDate,
      publishedCount: aNumber,
      incompleteCount: aNumber,
    }).nullable(),
  }),
  keyCount: aNumber,
  webhookCount: aNumber,
  failingWebhookCount: aNumber,
});
export type Connections = InferType<typeof connectionsSchema>;

export const connectionRoutes = {
  getConnections: route({
    method: 'GET',
    path: '/connections',
    summary: "The latest activity and the problems of each link to an employer's system",
    access: STAFF,
    response: connectionsSchema,
    topics: ['connections', 'people', 'assignments', 'scores', 'safety-events'],
  }),
};
