import {useQuery} from '@tanstack/react-query';
import {routes, type Assignment} from '@vanside/contract';
import {useIsOnline, useSession} from '@/shared/auth';
import {useIsForeground} from '@/shared/lib/useIsForeground';
import {useIsShown} from '@/shared/navigation';

/** Marks this version of `assignment` as seen once it is visible, not when it is fetched. */
export function useMarkSeen(assignment: Assignment | null | undefined) {
  const {api} = useSession();
  const isForeground = useIsForeground();
  const isShown = useIsShown();
  const isOnline = useIsOnline();
  const {id = '', version = 0, seenAt} = assignment ?? {};

  // As a query, it is sent once for each version, and again after a failure.
  useQuery({
    queryKey: ['route seen', id, version],
    queryFn: () =>
      api.call(routes.markAssignmentSeen, {params: {id}, body: {version}}).then(() => true),
    enabled: seenAt === null && isForeground && isShown && isOnline,
    staleTime: Infinity,
    meta: {topics: []},
  });
}
