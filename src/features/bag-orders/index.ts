import {DRIVERS, STAFF, routes} from '@vanside/contract';
import {defineOfflineRead} from '@/shared/api';
import type {Feature} from '@/shared/navigation';
import {bagOrderCourier} from './model/courier';
import {useOpenOrderCount} from './model/useOpenOrders';
import {BagOrderScreen} from './ui/order/BagOrderScreen';
import {BagOrdersPanel} from './ui/review/BagOrdersPanel';
import {BagTypesScreen} from './ui/types/BagTypesScreen';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    BagOrder: undefined;
    BagTypes: undefined;
  }
}

export const bagOrders: Feature = {
  screens: {
    BagOrder: {component: BagOrderScreen, roles: DRIVERS},
    BagTypes: {component: BagTypesScreen, roles: STAFF},
  },
  reviewPanels: {
    'bag-orders': {
      label: 'Bag orders',
      noun: 'bag order',
      component: BagOrdersPanel,
      useCount: useOpenOrderCount,
    },
  },
  couriers: {'bag-order': bagOrderCourier},
  offlineQueries: [defineOfflineRead(routes.listBagTypes)],
};
