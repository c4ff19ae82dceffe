import {routes} from '@vanside/contract';
import {readOptions, updateCached, useRead, useWrite} from '@/shared/api';
import {useSession} from '@/shared/auth';
import {useErrorToast} from '@/shared/ui/useErrorToast';

export function useFleetSettings() {
  const {api, queryClient} = useSession();
  const query = useRead(routes.getFleet);
  const mutation = useWrite(routes.updateFleet, {
    onSuccess: fleet => updateCached(queryClient, readOptions(api, routes.getFleet), () => fleet),
    onError: useErrorToast(),
  });
  const displayedSettings = mutation.isPending ? mutation.variables.body : query.data;

  return {
    query,
    textsUnseenRoutes: Boolean(displayedSettings?.textUnseenRoutes),
    setTextsUnseenRoutes: (textUnseenRoutes: boolean) =>
      mutation.mutate({body: {textUnseenRoutes}}),
  };
}
