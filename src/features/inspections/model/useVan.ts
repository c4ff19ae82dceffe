import {routes} from '@vanside/contract';
import {useRead} from '@/shared/api';

export const useVans = () => useRead(routes.listVans, undefined, {select: vans => vans.items});

/** Undefined for a van that has never been inspected. */
export function useVan(vanId: string | null | undefined) {
  return useVans().data?.find(van => van.vanId.toUpperCase() === vanId?.toUpperCase());
}
