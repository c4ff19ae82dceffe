import {useQuery} from '@tanstack/react-query';
import {routes, type Assignment} from '@vanside/contract';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useIsOnline, useSession} from '@/shared/auth';
import {useIsShown} from '@/shared/navigation';

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Tells dispatch once this version of a route is in front of the driver, not when it is fetched. */
export function useMarkSeen(assignment: Assignment | null | undefined) {
  const {api} = useSession();
  const isInFront = useSyncExternalStore(
    onAppStateChange,
    () => AppState.currentState === 'active',
  );
  const isShown = useIsShown();
  const isOnline = useIsOnline();
  const {id = '', version = 0, seenAt} = assignment ?? {};

  // As a query, it is sent once for each version, and again after a failure.
  useQuery({
    queryKey: ['route seen', id, version],
    queryFn: () =>
      api.call(routes.markAssignmentSeen, {params: {id}, body: {version}}).then(() => true),
    enabled: seenAt === null && isInFront && isShown && isOnline,
    staleTime: Infinity,
    meta: {topics: []},
  });
}
