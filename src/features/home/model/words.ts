import {MINUTE_MS, countOf, dateInWords, type Today} from '@vanside/contract';
import {changeInWords} from '@/entities/score';

export function greeting(name: string, time: string): string {
  const [firstName] = name.split(/\s/);
  if (time < '12:00') return `Good morning, ${firstName}`;
  return `Good ${time < '17:00' ? 'afternoon' : 'evening'}, ${firstName}`;
}

export function timeUntilShift(msToGo: number): string {
  if (msToGo <= 0) return 'Started';
  const minutes = Math.ceil(msToGo / MINUTE_MS);
  const parts = [
    minutes >= 60 && `${Math.floor(minutes / 60)} h`,
    minutes % 60 > 0 && `${minutes % 60} min`,
  ];
  return `Starts in ${parts.filter(Boolean).join(' ')}`;
}

export const scoreTrend = ({change, weekStart}: NonNullable<Today['score']>) =>
  change === null ? `Week of ${dateInWords(weekStart)}` : changeInWords(change);

export function documentsToSign(
  {count, kind, dueDate}: NonNullable<Today['toSign']>,
  today: string,
) {
  const name = kind === 'WriteUp' ? 'Write-up' : 'Plan';
  const isOverdue = dueDate !== null && dueDate < today;
  const due =
    dueDate &&
    `${isOverdue ? 'was due' : 'due'} ${dueDate === today ? 'today' : dateInWords(dueDate)}`;
  return {
    title: `${countOf(count, 'document')} to sign`,
    subtitle: due ? `${name} ${due}` : name,
    isOverdue,
  };
}

export function absenceToday({type, endDate}: NonNullable<Today['absence']>, today: string) {
  if (type === 'CallOut')
    return {title: 'You called out today', message: "Dispatch can see that you're out."};
  const lastDay = endDate === today ? 'today' : `on ${dateInWords(endDate, 'dddd, MMM D')}`;
  return {title: "You're off today", message: `Your time off ends ${lastDay}.`};
}
