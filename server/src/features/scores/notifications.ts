import {dateInWords} from '@vanside/contract';
import type {Db} from '../../platform/db';
import {notify} from '../notifications';
import type {ScoreChange} from './figures';

const hasNewOverall = ({before, after}: ScoreChange) =>
  after.overall !== null && after.overall !== before?.overall;

/** For each driver, the change of the latest week whose overall score is new or different. */
function selectLatestChanges(changes: ScoreChange[]): ScoreChange[] {
  const changeByDriverId = new Map<string, ScoreChange>();
  for (const change of changes.filter(hasNewOverall)) {
    const {driverId, weekStart} = change.after;
    const latestWeek = changeByDriverId.get(driverId)?.after.weekStart ?? '';
    if (weekStart > latestWeek) changeByDriverId.set(driverId, change);
  }
  return [...changeByDriverId.values()];
}

// The text omits the score because it is displayed on the lock screen.
const buildNotice = ({before, after}: ScoreChange) =>
  ({
    personId: after.driverId,
    kind: 'score',
    title: before?.overall == null ? 'Your weekly score is in' : 'Your score was revised',
    body: `See how the week of ${dateInWords(after.weekStart)} went.`,
    subject: 'score',
    subjectId: after.weekStart,
  }) as const;

/** Notifies each driver at most once. Returns the notified drivers' ids. */
export function notifyScoreChanges(tx: Db, changes: ScoreChange[], now: Date) {
  return notify(tx, selectLatestChanges(changes).map(buildNotice), now);
}
