import {routes} from '@vanside/contract';
import {useRead} from '@/shared/api';
import {useMe} from '@/shared/auth';

export const useVans = () => useRead(routes.listVans, undefined, {select: vans => vans.items});

/** Undefined for a van that has never been inspected. */
export function useVan(vanId: string | null | undefined) {
  return useVans().data?.find(van => van.vanId.toUpperCase() === vanId?.toUpperCase());
}

/** A driver may first learn which van is theirs in a lot with no signal. */
export function KeepVansAtHand() {
  useRead(routes.listVans, undefined, {enabled: useMe().role === 'Driver'});
  return null;
}
