import {safetyEventFields as fields, textField, timeField} from '@vanside/contract';
import {cell, type Columns} from '../imports';

type CellReader = typeof cell.date;

/** A "Date" column holds timestamps in some exports and bare dates in others. */
const readDateOrInstant: CellReader = column => {
  const [readDate, readInstant] = [cell.date(column), cell.instant(column)];
  // A spreadsheet serial carries its time as a fraction.
  return text => (/:|^\d{5}\.\d+$/.test(text) ? readInstant(text) : readDate(text));
};

/** The retailer lists the programs that an event affects: "Scorecard, ORCAS", "ORCAS" or "None". */
const readScoreImpact: CellReader = column => {
  const meanings = {
    Scorecard: true,
    ORCAS: false,
    None: false,
    Yes: true,
    No: false,
    True: true,
    False: false,
  };
  const readWord = cell.word(meanings)(column);
  return text =>
    text.split(/\s*[,;]\s*/).some(program => /^scorecard$/i.test(program)) || readWord(text);
};

export const columns = {
  externalId: {
    label: 'Event ID',
    names: ['Event ID', 'Alert ID', 'Safety event ID', 'Incident ID'],
    rule: fields.externalId,
  },
  type: {
    label: 'Type',
    names: ['Metric Type', 'Event type', 'Alert type', 'Behavior', 'Violation', 'Type', 'Event'],
    rule: fields.type,
  },
  description: {
    label: 'Description',
    names: ['Metric Subtype', 'Event subtype', 'Alert subtype', 'Subtype', 'Description'],
    rule: fields.description,
  },
  occurredAt: {
    label: 'Date and time',
    names: ['Date (Station Local Time)', 'Date/time', 'Event date/time', 'Timestamp', 'Start time'],
    rule: fields.occurredAt,
    read: cell.instant,
  },
  date: {
    label: 'Date',
    names: ['Event date', 'Alert date', 'Date'],
    rule: textField('The date', 30),
    read: readDateOrInstant,
    only: 'file',
  },
  time: {
    label: 'Time of day',
    names: ['Event time', 'Alert time', 'Time'],
    rule: timeField('The time'),
    read: cell.time,
    only: 'file',
  },
  severity: {
    label: 'Severity',
    names: ['Severity', 'Alert severity', 'Event severity'],
    rule: fields.severity,
    read: cell.word({
      Low: 'Low',
      Minor: 'Low',
      Medium: 'Medium',
      Moderate: 'Medium',
      High: 'High',
      Severe: 'High',
      Critical: 'High',
    }),
  },
  affectsScore: {
    label: 'Score impact',
    names: ['Program Impact', 'Scorecard impact', 'Impact', 'Counts toward score'],
    rule: fields.affectsScore,
    read: readScoreImpact,
  },
  // A file's "Video Link" is a portal page, so only a batch can name a clip.
  clipUrl: {label: 'Clip address', rule: fields.clipUrl, only: 'batch'},
  clipOffsetSeconds: {label: 'Second in the clip', rule: fields.clipOffsetSeconds, only: 'batch'},
} satisfies Columns;
