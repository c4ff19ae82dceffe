import {METRIC_LABELS, dateField, metricRules, numberField} from '@vanside/contract';
import {cell, type Columns} from '../imports';

export const columns = {
  weekStart: {
    label: 'Week',
    names: [
      'Week start',
      'Week starting',
      'Week start date',
      'Week of',
      'Week',
      'Week number',
      'Year week',
      'Week ending',
      'Date',
    ],
    rule: dateField('The week'),
    read: cell.week,
  },
  completionPct: {
    label: METRIC_LABELS.completionPct,
    names: [
      'Completion %',
      'DCR',
      'Delivery Completion Rate',
      'Completion rate',
      'Delivery completion',
    ],
    rule: metricRules.completionPct,
    read: cell.percent,
  },
  completionDpmo: {
    label: 'Completion DPMO',
    names: ['Delivery Completion DPMO', 'DC DPMO'],
    rule: numberField('Completion DPMO', 0, 1_000_000),
    read: cell.largeNumber,
    only: 'file',
  },
  onTimePct: {
    label: METRIC_LABELS.onTimePct,
    names: ['On-time %', 'On-time delivery', 'On-time rate', 'On-time delivery rate', 'OTD'],
    rule: metricRules.onTimePct,
    read: cell.percent,
  },
  packagesPerStop: {
    label: METRIC_LABELS.packagesPerStop,
    names: ['Packages per stop', 'Packages/stop', 'Pkgs per stop', 'Pkgs/stop', 'PPS'],
    rule: metricRules.packagesPerStop,
    read: cell.smallNumber,
  },
  safetyEvents: {
    label: METRIC_LABELS.safetyEvents,
    names: ['Safety events', 'Safety event count', 'Safety violations', 'Events'],
    rule: metricRules.safetyEvents,
    read: cell.smallNumber,
  },
} satisfies Columns;
