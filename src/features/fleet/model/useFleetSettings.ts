import {routes} from '@vanside/contract';
import {useToast} from '@/components/ui/toast';
import {readOptions, updateCached, useRead, useWrite} from '@/shared/api';
import {useSession} from '@/shared/auth';

export function useFleetSettings() {
  const {api, queryClient} = useSession();
  const toast = useToast();
  const query = useRead(routes.getFleet);
  const switching = useWrite(routes.updateFleet, {
    onSuccess: fleet => updateCached(queryClient, readOptions(api, routes.getFleet), () => fleet),
    onError: ({message}) => toast(message, {tone: 'danger'}),
  });
  const shown = switching.isPending ? switching.variables.body : query.data;

  return {
    query,
    textsUnseenRoutes: Boolean(shown?.textUnseenRoutes),
    setTextsUnseenRoutes: (textUnseenRoutes: boolean) =>
      switching.mutate({body: {textUnseenRoutes}}),
  };
}
