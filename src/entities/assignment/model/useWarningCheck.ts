import {routes, type AssignmentBody} from '@vanside/contract';
import {useConfirm} from '@/components/ui/confirm';
import {useSession} from '@/shared/auth';

/** Asks the server what is wrong with a route, if anything, and then staff whether to go ahead. */
export function useWarningCheck() {
  const {api} = useSession();
  const confirm = useConfirm();

  return async (params: {id: string; date: string}, {routeCode, vanId}: AssignmentBody) => {
    const query = {routeCode, vanId: vanId ?? undefined};
    const {warnings} = await api.call(routes.getAssignmentWarnings, {params, query});
    if (warnings.length === 0) return true;
    return confirm({
      title: `Assign ${routeCode} anyway?`,
      message: warnings.map(({message}) => message).join('\n'),
      confirmLabel: 'Assign anyway',
      cancelLabel: 'Go back',
    });
  };
}
