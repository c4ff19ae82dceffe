import {useEffect} from 'react';
import {useSession, type Session} from '@/shared/auth';
import {features} from './features';

function createObservers(session: Session) {
  if (session.profile.store.getState().me.role !== 'Driver') return [];
  return features
    .flatMap(feature => feature.offlineQueries ?? [])
    .map(createObserver => createObserver(session));
}

/** An observed query is refetched on each change to its topics, whichever screen is focused. */
export function useOfflineQueries() {
  const session = useSession();

  useEffect(() => {
    const subscriptions = createObservers(session).map(observer => observer.subscribe(() => {}));
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [session]);
}

export function refetchOfflineQueries(session: Session) {
  return Promise.all(
    createObservers(session).map(observer => observer.refetch({cancelRefetch: false})),
  );
}
