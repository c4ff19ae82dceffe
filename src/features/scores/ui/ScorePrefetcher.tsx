import {routes} from '@vanside/contract';
import {usePages} from '@/shared/api';
import {useMe} from '@/shared/auth';

/** Keeps a driver's scores in the persisted cache, so the Score tab's first visit works offline. */
export function ScorePrefetcher() {
  usePages(routes.listScores, undefined, {enabled: useMe().role === 'Driver'});
  return null;
}
