import {addDays} from '@vanside/contract';
import {dateIn} from '../../server/src/platform/fleet-time';

/** The date `dayOffset` days from today, in the default time zone of test fleets. */
export const getFleetDate = (dayOffset: number) =>
  addDays(dateIn('America/Los_Angeles', new Date()), dayOffset);
