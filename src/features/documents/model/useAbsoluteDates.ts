import {dateInWords} from '@vanside/contract';
import {useFleetClock} from '@/shared/lib';

const formatDateWithYear = (date: string) => dateInWords(date, 'MMM D, YYYY');

/** Formatters in the fleet's time zone. Evidence avoids relative dates such as "Yesterday". */
export function useAbsoluteDates() {
  const {today, wallTime, timeOf} = useFleetClock();
  const currentYear = today.slice(0, 4);
  const formatDate = (date: string) =>
    date.startsWith(currentYear) ? dateInWords(date) : formatDateWithYear(date);

  return {
    formatDate,
    formatInstantDate: (instant: string) => formatDate(wallTime(instant).date),
    formatTimestamp: (instant: string) =>
      `${formatDateWithYear(wallTime(instant).date)} at ${timeOf(instant)}`,
  };
}
