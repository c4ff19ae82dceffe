import {expect, test} from 'vitest';
import {offsetsAround, wallTimeIn} from './fleet-time';

test.each(['America/Los_Angeles', 'America/St_Johns', 'Australia/Adelaide', 'Europe/London'])(
  '%s agrees with Intl on both sides of each changeover',
  timeZone => {
    const intl = new Intl.DateTimeFormat('sv', {timeZone, dateStyle: 'short', timeStyle: 'short'});
    const changeovers = offsetsAround(timeZone, new Date('2027-06-01')).slice(1);
    expect(changeovers).toHaveLength(8);

    for (const instant of changeovers.flatMap(({from}) => [
      Date.parse(from) - 1,
      Date.parse(from),
    ])) {
      const {date, time} = wallTimeIn(timeZone, new Date(instant));
      expect(`${date} ${time}`).toBe(intl.format(instant));
    }
  },
);
