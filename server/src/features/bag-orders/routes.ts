import {routes} from '@vanside/contract';
import {handle} from '../../platform/http';
import {addBagType, changeBagType, listBagTypes} from './bag-types';
import {fulfillOrder, fulfillOrders, reopenOrders} from './fulfilling';
import {cancelOrder, placeOrder} from './ordering';
import {listOrders} from './queries';
import {listFulfilledOrders, listOpenOrders, readFulfilledTotals, readPickList} from './reviews';

export const handlers = [
  handle(routes.createBagOrder, async ({caller, body, now, response}, {db}) => {
    const {order, isReplay} = await placeOrder(db, caller, body, now);
    if (isReplay) response.status(200);
    return order;
  }),

  handle(routes.listBagOrders, ({caller, query}, {db}) => listOrders(db, caller, query)),

  handle(routes.cancelBagOrder, ({caller, params, now}, {db}) =>
    cancelOrder(db, caller, params.id, now),
  ),

  handle(routes.fulfillBagOrder, ({caller, params, body, now}, {db}) =>
    db.transaction(tx => fulfillOrder(tx, caller, params.id, body.note, now)),
  ),

  handle(routes.fulfillBagOrders, async ({caller, body, now}, {db}) => ({
    items: await db.transaction(tx => fulfillOrders(tx, caller, body, now)),
  })),

  handle(routes.reopenBagOrders, async ({caller, body, now}, {db}) => ({
    items: await db.transaction(tx => reopenOrders(tx, caller, body.ids, now)),
  })),

  handle(routes.listOpenBagOrders, ({caller, query, now}, {db}) =>
    listOpenOrders(db, caller, query, now),
  ),

  handle(routes.getPickList, ({caller, query, now}, {db}) =>
    readPickList(db, caller, query.wave, now),
  ),

  handle(routes.listFulfilledBagOrders, ({caller, query}, {db}) =>
    listFulfilledOrders(db, caller, query),
  ),

  handle(routes.getFulfilledBagTotals, ({caller, query}, {db}) =>
    readFulfilledTotals(db, caller, query),
  ),

  handle(routes.listBagTypes, async ({caller}, {db}) => ({items: await listBagTypes(db, caller)})),

  handle(routes.addBagType, ({caller, body, now}, {db}) =>
    db.transaction(tx => addBagType(tx, caller, body, now)),
  ),

  handle(routes.changeBagType, ({caller, params, body, now}, {db}) =>
    db.transaction(tx => changeBagType(tx, caller, params.key, body, now)),
  ),
];
