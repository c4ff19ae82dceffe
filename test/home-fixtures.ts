import type {Assignment, Today} from '@vanside/contract';

export const buildAssignment = (date: string): Assignment => ({
  id: `assignment-${date}`,
  driverId: 'maya',
  date,
  routeCode: 'CX142',
  station: 'DWA7 Kent',
  shiftStart: '09:50',
  wave: null,
  vanId: 'V-218',
  staging: null,
  version: 1,
  updatedAt: `${date}T07:42:00-08:00`,
  seenAt: `${date}T08:00:00-08:00`,
});

export const buildEmptyToday = (date: string): Today => ({
  date,
  assignment: null,
  nextAssignment: null,
  inspection: null,
  vanDefects: 0,
  score: null,
  toSign: null,
  toReview: null,
  absence: null,
});
