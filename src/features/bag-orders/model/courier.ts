import {bagsInWords, routes, type BagLine} from '@vanside/contract';
import {pagesOptions, updateCached} from '@/shared/api';
import type {Courier} from '@/shared/outbox';
import {getCountsByKey} from './counts';

declare module '@/shared/outbox/items' {
  interface OutboxPayloads {
    'bag-order': {lines: BagLine[]; note: string | null};
  }
}

export const PAST_ORDERS = {query: {limit: 10}};

export const bagOrderCourier: Courier<'bag-order'> = {
  describe: ({payload}) => ({title: 'Bag order', summary: bagsInWords(payload.lines)}),

  async deliver({clientId, payload: {lines, note}}, {api, queryClient}) {
    const body = {clientId, counts: getCountsByKey(lines), note};
    const order = await api.call(routes.createBagOrder, {body});

    updateCached(queryClient, pagesOptions(api, routes.listBagOrders, PAST_ORDERS), list => {
      const [first, ...rest] = list.pages;
      const isListed = list.pages.some(page => page.items.some(({id}) => id === order.id));
      if (!first || isListed) return list;
      return {...list, pages: [{...first, items: [order, ...first.items]}, ...rest]};
    });
  },
};
