import {routes} from '@vanside/contract';
import {useEffect} from 'react';
import {useIsOnline, useSession} from '@/shared/auth';
import type {Courier} from '@/shared/outbox';

declare module '@/shared/outbox/items' {
  interface OutboxPayloads {
    'document-read-receipt': {id: string};
  }
}

/** The server sets `openedAt` on the driver's first `getDocument`, so the receipt is that call. */
export const readReceiptSender: Courier<'document-read-receipt'> = {
  describe: () => ({title: 'Read receipt', summary: 'Says that you opened a document'}),
  async deliver({payload}, {api}) {
    await api.call(routes.getDocument, {params: payload});
  },
};

/** Queues a read receipt when the unopened document `id` is displayed from the cache offline. */
export function useOfflineReadReceipt(id: string, isUnopened: boolean) {
  const {outbox} = useSession();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline || !isUnopened) return;
    // On a storage failure, the next online read or the signature sets `openedAt` instead.
    outbox.add({kind: 'document-read-receipt', clientId: id, payload: {id}}).catch(() => {});
  }, [isOnline, isUnopened, outbox, id]);
}
