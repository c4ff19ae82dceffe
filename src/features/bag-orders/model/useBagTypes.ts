import {routes} from '@vanside/contract';
import {useRead} from '@/shared/api';

export const useBagTypes = () =>
  useRead(routes.listBagTypes, undefined, {select: types => types.items});
