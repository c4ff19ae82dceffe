import {useQueries} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useMe, useSession} from '@/shared/auth';
import {getHistoryOptions} from './history';
import {subscribeToThreadEvents} from './threadEvents';
import {useThreads} from './useThreads';

/** Observes both of a driver's histories, so unopened messages are cached for offline reading. */
function DriverHistoryPrefetch() {
  const {api} = useSession();
  const threads = useThreads().items;
  useQueries({queries: threads.map(thread => getHistoryOptions(api, thread.id))});
  return null;
}

export function ThreadSync() {
  const session = useSession();
  const {role} = useMe();
  useEffect(() => subscribeToThreadEvents(session), [session]);
  return role === 'Driver' ? <DriverHistoryPrefetch /> : null;
}
