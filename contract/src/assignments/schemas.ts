import {object, type InferType} from 'yup';
import {
  aDate,
  aNumber,
  aString,
  aTime,
  anId,
  anInstant,
  makeClearable,
  oneOf,
  textField,
  timeField,
  timeInWords,
} from '../core';

const CODE_CHARS = 40;
const PLACE_CHARS = 100;

export const assignmentSchema = object({
  id: anId,
  driverId: anId,
  date: aDate,
  routeCode: aString,
  station: aString,
  shiftStart: aTime,
  wave: aString.nullable(),
  vanId: aString.nullable(),
  staging: aString.nullable(),
  version: aNumber,
  updatedAt: anInstant,
  /** When the driver saw this version. */
  seenAt: anInstant.nullable(),
});
export type Assignment = InferType<typeof assignmentSchema>;

/** What staff set, and what a driver is told of when it changes. */
export const ROUTE_DETAILS = [
  'routeCode',
  'shiftStart',
  'station',
  'wave',
  'vanId',
  'staging',
] as const;
export type RouteDetails = Pick<Assignment, (typeof ROUTE_DETAILS)[number]>;

/** "CX142 · 9:50 AM · V-218". */
export const formatRouteSummary = ({routeCode, shiftStart, vanId}: RouteDetails) =>
  [routeCode, timeInWords(shiftStart), vanId].filter(Boolean).join(' · ');

/** The validation rule of each route detail, shared by forms, files and link batches. */
export const routeDetailRules = {
  routeCode: textField('The route code', CODE_CHARS),
  station: textField('The station', PLACE_CHARS),
  shiftStart: timeField('The shift start'),
  wave: makeClearable(textField('The wave', CODE_CHARS)),
  vanId: makeClearable(textField('The van', CODE_CHARS)),
  staging: makeClearable(textField('The staging spot', PLACE_CHARS)),
};

export const assignmentBody = object({
  ...routeDetailRules,
  routeCode: routeDetailRules.routeCode.required('Enter the route code.'),
  station: routeDetailRules.station.required('Enter the station.'),
  shiftStart: routeDetailRules.shiftStart.required('Choose when the shift starts.'),
});
export type AssignmentBody = InferType<typeof assignmentBody>;

export const assignmentWarningQuery = object({
  routeCode: textField('The route code', CODE_CHARS),
  vanId: textField('The van', CODE_CHARS),
});

export const assignmentWarningSchema = object({
  kind: oneOf(['driver-off', 'van-shared', 'van-defect']),
  message: aString,
});
export type AssignmentWarning = InferType<typeof assignmentWarningSchema>;

/** All that dispatch may know of a request: that the driver is away, and in which way. */
export const ABSENCE_TYPES = ['TimeOff', 'CallOut'] as const;
export type AbsenceType = (typeof ABSENCE_TYPES)[number];
