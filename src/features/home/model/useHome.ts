import {MINUTE_MS, dateInWords, routes} from '@vanside/contract';
import {useRead} from '@/shared/api';
import {useMe} from '@/shared/auth';
import {useFleetClock, useNow} from '@/shared/lib';
import {rolledOver} from './rollOver';
import {useMarkSeen} from './useMarkSeen';
import {absenceToday, greeting} from './words';

export function useHome() {
  const {name} = useMe();
  const clock = useFleetClock();
  const now = useNow(MINUTE_MS);
  const query = useRead(routes.getToday);
  const day = query.data && rolledOver(query.data, clock.today);
  useMarkSeen(day?.assignment);
  useMarkSeen(day?.nextAssignment);

  return {
    title: greeting(name, clock.wallTime(now).time),
    subtitle: dateInWords(clock.today, 'dddd, MMMM D'),
    query: {...query, data: day},
    /** False while the cached response is for another date. */
    isCurrent: query.data?.date === clock.today,
    absenceNotice:
      day?.absence && day.absence.startDate <= day.date
        ? absenceToday(day.absence, day.date)
        : undefined,
  };
}
