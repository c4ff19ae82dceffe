import {queryOptions, useQuery, useQueryClient} from '@tanstack/react-query';
import {useDevice, type PermissionName} from '@/shared/device';
import {useOnForeground} from './useOnForeground';

/** A permission's state, shared by every screen that shows it, and undefined until first read. */
export function usePermission(name: PermissionName) {
  const {permissions} = useDevice();
  const queryClient = useQueryClient();
  const options = queryOptions({
    queryKey: ['permission', name],
    queryFn: () => permissions.check(name),
  });
  const {data: state, refetch} = useQuery(options);
  // People change permissions in the phone's settings, while the app is away.
  useOnForeground(() => void refetch());

  return {
    state,
    async request() {
      const answer = await permissions.request(name);
      queryClient.setQueryData(options.queryKey, answer);
      return answer;
    },
    openSettings: () => permissions.openSettings(name),
  };
}
