import {useQuery} from '@tanstack/react-query';
import {routes} from '@vanside/contract';
import {readOptions} from '@/shared/api';
import {useSession} from '@/shared/auth';
import {useIsShown} from '@/shared/navigation';

export function usePerson(id: string) {
  const {api} = useSession();
  return useQuery({
    ...readOptions(api, routes.getPerson, {params: {id}}),
    // Nothing announces a sign-in lock, so each visit asks again.
    staleTime: 0,
    subscribed: useIsShown(),
  });
}
