import {dateField, routeDetailRules, timeField} from '@vanside/contract';
import {cell, type Columns, type DriverFieldsOf} from '../imports';

export const columns = {
  routeCode: {
    label: 'Route',
    names: ['Route code', 'Route', 'Routes', 'Route ID', 'Route number', 'Route name'],
    rule: routeDetailRules.routeCode,
  },
  date: {
    label: 'Date',
    names: ['Date', 'Route date', 'Shift date', 'Delivery date', 'Service date'],
    rule: dateField('The date'),
    read: cell.date,
  },
  station: {
    label: 'Station',
    names: ['Station', 'Station code', 'Delivery station', 'Depot'],
    rule: routeDetailRules.station,
  },
  shiftStart: {
    label: 'Shift start',
    names: [
      'Shift start',
      'Shift start time',
      'Report time',
      'Start time',
      'Start',
      'Shift time',
      'Wave time',
    ],
    rule: routeDetailRules.shiftStart,
    read: cell.time,
  },
  departureTime: {
    label: 'Departure',
    names: ['Planned Departure Time', 'Planned departure', 'Departure time'],
    rule: timeField('The departure'),
    read: cell.time,
    only: 'file',
  },
  wave: {label: 'Wave', names: ['Wave', 'Wave number'], rule: routeDetailRules.wave},
  vanId: {
    label: 'Van',
    names: ['Van', 'Van number', 'Vehicle', 'Vehicle name', 'Vehicle number', 'Vehicle ID'],
    rule: routeDetailRules.vanId,
  },
  staging: {
    label: 'Staging',
    names: ['Staging location', 'Staging', 'Staging area', 'Staging spot'],
    rule: routeDetailRules.staging,
  },
} satisfies Columns;

export type ImportedRow = DriverFieldsOf<typeof columns>;
