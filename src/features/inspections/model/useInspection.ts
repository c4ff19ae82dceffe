import {routes} from '@vanside/contract';
import {applyListFallback, findCachedListItem, useRead} from '@/shared/api';
import {useSession} from '@/shared/auth';

export function useInspection(id: string) {
  const {queryClient} = useSession();
  const listItem =
    findCachedListItem(queryClient, routes.listFailedInspections, id) ??
    findCachedListItem(queryClient, routes.listInspections, id);

  return applyListFallback(
    useRead(routes.getInspection, {params: {id}}),
    listItem,
    inspection => inspection.hasOpenDefects,
  );
}
