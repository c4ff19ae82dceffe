import {routes} from '@vanside/contract';
import {useRead} from '@/shared/api';
import {useMe} from '@/shared/auth';

export const useBagTypes = () =>
  useRead(routes.listBagTypes, undefined, {select: types => types.items});

/** A driver's first order may well be made with no signal. */
export function KeepBagTypesAtHand() {
  useRead(routes.listBagTypes, undefined, {enabled: useMe().role === 'Driver'});
  return null;
}
