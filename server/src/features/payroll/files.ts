import {
  buildAdpFileName,
  buildCsvFileName,
  formatDriverNames,
  getAdpSettings,
  selectAdpOmissions,
  type Fleet,
  type PayPeriod,
  type PayrollEntry,
  type PayrollFileFormat,
} from '@vanside/contract';
import Papa from 'papaparse';
import type {Db} from '../../platform/db';
import {conflict} from '../../platform/errors';
import {readFleet} from '../fleet';
import {listPayrollEntries} from './queries';

interface ExportOptions extends PayPeriod {
  format: PayrollFileFormat;
  allowPartial?: boolean;
}

interface PayrollFile {
  name: string;
  content: string;
}

// Papa Parse's default pattern does not match a value that contains a line break.
const FORMULA_PREFIX = /^[=+\-@\t\r\n]/;

const serializeCsv = (rows: unknown[][]) =>
  `${Papa.unparse(rows, {escapeFormulae: FORMULA_PREFIX})}\r\n`;

const CSV_HEADER = [
  'Payroll ID',
  'Driver',
  'Outside ID',
  'From',
  'To',
  'Days routed',
  'Days off',
  'Call-outs',
  'Leave hours',
  'Dates routed',
  'Dates off',
  'Call-out dates',
];

function buildCsvFile(entries: PayrollEntry[], period: PayPeriod): PayrollFile {
  const rows = entries.map(entry => [
    entry.payrollId,
    entry.name,
    entry.externalId,
    period.from,
    period.to,
    entry.daysRouted,
    entry.daysOff,
    entry.callOuts,
    entry.leaveHours,
    entry.routedDates.join(' '),
    entry.timeOffDates.join(' '),
    entry.callOutDates.join(' '),
  ]);
  return {name: buildCsvFileName(period), content: serializeCsv([CSV_HEADER, ...rows])};
}

const ADP_HEADER = ['Co Code', 'Batch ID', 'File #', 'Hours 3 Code', 'Hours 3 Amount'];

/** Contains leave hours only, because Vanside does not record hours worked. */
function buildAdpFile(entries: PayrollEntry[], fleet: Fleet, options: ExportOptions): PayrollFile {
  const settings = getAdpSettings(fleet);
  if (!settings) {
    const message = 'Set the ADP company code and leave code in Fleet settings first.';
    throw conflict('adp_not_configured', message);
  }
  const omittedEntries = selectAdpOmissions(entries);
  if (omittedEntries.length > 0 && !options.allowPartial) {
    const message = `There is leave but no payroll ID for ${formatDriverNames(omittedEntries)}.`;
    throw conflict('missing_payroll_ids', message);
  }

  const {companyCode, leaveCode} = settings;
  const batchId = options.to.replaceAll('-', '');
  const rows = entries
    .filter(({payrollId, daysOff}) => payrollId && daysOff > 0)
    .map(entry => [companyCode, batchId, entry.payrollId, leaveCode, entry.leaveHours.toFixed(2)]);
  return {name: buildAdpFileName(settings), content: serializeCsv([ADP_HEADER, ...rows])};
}

export async function createPayrollFile(db: Db, fleetId: string, options: ExportOptions) {
  const entries = await listPayrollEntries(db, {fleetId}, options);
  return options.format === 'csv'
    ? buildCsvFile(entries, options)
    : buildAdpFile(entries, await readFleet(db, fleetId), options);
}
