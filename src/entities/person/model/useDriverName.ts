import {routes} from '@vanside/contract';
import {useRead} from '@/shared/api';

export function useDriverName(driverId?: string) {
  const {data} = useRead(routes.listDriverNames, undefined, {enabled: !!driverId});
  return data?.drivers.find(({id}) => id === driverId)?.name;
}
