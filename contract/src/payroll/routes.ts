import {DRIVERS, STAFF, choiceField, flagParam, route} from '../core';
import {
  PAYROLL_FILE_FORMATS,
  PAYROLL_FORMATS,
  payPeriodQuery,
  payrollEntrySchema,
  payrollReportSchema,
} from './schemas';

const PAYROLL_TOPICS = ['assignments', 'requests', 'people', 'fleet'] as const;

const exportQuery = payPeriodQuery.shape({
  allowPartial: flagParam('Allowing a partial file').meta({
    jsonSchema: {
      description: 'With format=adp, omits leave that has no payroll ID instead of responding 409.',
    },
  }),
});

export const payrollRoutes = {
  getPayroll: route({
    method: 'GET',
    path: '/payroll',
    summary: "Previews each driver's days in a pay period",
    access: STAFF,
    query: payPeriodQuery,
    response: payrollReportSchema,
    topics: PAYROLL_TOPICS,
  }),
  exportPayroll: route({
    method: 'GET',
    path: '/payroll/export',
    summary: "A pay period as a CSV file, plain or in ADP's layout",
    access: STAFF,
    query: exportQuery.shape({
      format: choiceField('The format', PAYROLL_FILE_FORMATS).default('csv'),
    }),
    produces: ['text/csv'],
  }),
  getMyPayDays: route({
    method: 'GET',
    path: '/me/pay-days',
    summary: "The caller's own payroll entry for a pay period",
    access: DRIVERS,
    query: payPeriodQuery,
    response: payrollEntrySchema,
    topics: PAYROLL_TOPICS,
  }),
  getLinkPayroll: route({
    method: 'GET',
    path: '/link/payroll',
    summary: "Each driver's days routed, approved days off and call-outs in a pay period",
    access: {scope: 'payroll'},
    query: exportQuery.shape({
      format: choiceField('The format', PAYROLL_FORMATS).default('json'),
    }),
    response: payrollReportSchema,
    produces: ['text/csv'],
  }),
};
