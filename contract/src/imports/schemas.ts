import {array, mixed, object, string, type InferType} from 'yup';
import {
  aDate,
  aFlag,
  aNumber,
  aString,
  anId,
  anInstant,
  choiceField,
  dateField,
  flagParam,
  idField,
  listField,
  listOf,
  oneOf,
  textField,
  wholeParam,
} from '../core';
import {SEVERITIES} from '../safety/severity';

export const IMPORT_KINDS = ['roster', 'routes', 'scores', 'safety-events'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

const ROW_STATUSES = ['new', 'changed', 'unchanged', 'incomplete', 'problem'] as const;
export type RowStatus = (typeof ROW_STATUSES)[number];

const DATE_ORDERS = ['month-first', 'day-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** What a file may leave unsaid, for staff to say instead. */
export const importOptions = object({
  date: dateField('The date'),
  station: textField('The station', 60),
  weekStart: dateField('The week'),
  leadMinutes: wholeParam('The lead in minutes', 0, 240),
  severity: choiceField('The severity', SEVERITIES),
  noEvents: flagParam('Whether there were no events'),
  dateOrder: choiceField('The order of dates', DATE_ORDERS),
});
export type ImportOptions = InferType<typeof importOptions>;

/** The options that bear on one file, with the values in force. Null is a question for staff. */
const offeredOptions = object({
  date: aDate.nullable(),
  station: aString.nullable(),
  weekStart: aDate.nullable(),
  leadMinutes: aNumber.nullable(),
  severity: oneOf(SEVERITIES).nullable(),
  noEvents: aFlag,
  dateOrder: oneOf(DATE_ORDERS).nullable(),
}).partial();
export type OfferedOptions = InferType<typeof offeredOptions>;

/** What the column under a header holds. A null field leaves the column out. */
const columnChoice = object({
  header: textField('The header', 200).required('Name the header.'),
  field: textField('The field', 60).nullable().defined('Name the field, or send null.'),
});
export type ColumnChoice = InferType<typeof columnChoice>;

const driverMatch = object({
  key: textField('The match key', 1_000).required("Send the row's match key."),
  driverId: idField('The driver').required('Choose a driver.'),
});
export type DriverMatch = InferType<typeof driverMatch>;

export const importRevision = importOptions.shape({
  columns: listField(columnChoice, 50, 'Change at most 50 columns at a time.'),
  matches: listField(driverMatch, 100, 'Match at most 100 drivers at a time.'),
});
export type ImportRevision = InferType<typeof importRevision>;

export type RowValues = Record<string, unknown>;

export const importRow = object({
  /** The row of the file, as a spreadsheet numbers it, or the place in a batch, from 1. */
  row: aNumber,
  status: oneOf(ROW_STATUSES),
  values: mixed<RowValues>()
    .defined()
    .meta({jsonSchema: {type: 'object'}}),
  problem: string(),
  /** Whom the row is about. */
  title: string(),
  summary: string(),
  /** What changes, or what an incomplete row waits for. */
  detail: string(),
  /** The day or week that the row belongs to, in words. */
  group: string(),
  warnings: array(aString),
  /** Present when staff can say, or have said, which driver the row means. */
  matchKey: string(),
});
export type ImportRow = InferType<typeof importRow>;

export const rowCounts = object({
  new: aNumber,
  changed: aNumber,
  unchanged: aNumber,
  incomplete: aNumber,
  problem: aNumber,
});
export type RowCounts = InferType<typeof rowCounts>;

export const importPreview = object({
  id: anId,
  kind: oneOf(IMPORT_KINDS),
  fileName: aString,
  counts: rowCounts,
  options: offeredOptions,
  notes: listOf(aString),
  /** What this kind of import can read, and the header under which the file has it. */
  columns: listOf(object({field: aString, label: aString, header: aString.nullable()})),
  headers: listOf(object({name: aString, example: aString})),
  rows: listOf(importRow),
});
export type ImportPreview = InferType<typeof importPreview>;

/** An applied file, or a batch from an employer's system. */
export const importRecord = object({
  id: anId,
  kind: oneOf(IMPORT_KINDS),
  /** Null for a batch. */
  fileName: aString.nullable(),
  /** The staff member, or the link key. */
  appliedBy: aString,
  appliedAt: anInstant,
  counts: rowCounts,
});
export type ImportRecord = InferType<typeof importRecord>;

export const importProblem = object({
  position: aNumber,
  row: aNumber,
  title: aString.nullable(),
  problem: aString,
});
export type ImportProblem = InferType<typeof importProblem>;
