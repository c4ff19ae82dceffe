import {routes, type Thread} from '@vanside/contract';
import {isTemporary} from '@/shared/api/ApiError';
import {pagesOptions, updateCached} from '@/shared/api/reads';
import type {Session} from '@/shared/auth';
import {scopeStorage, storedValues} from '@/shared/lib/storage';
import {QUERY_BY_FILTER} from './inboxFilters';

// Receipts bypass the outbox, whose items are listed to the user and trigger a sign-out warning.

const STORAGE_FORMAT = 1;

interface ReadReceipt {
  threadId: string;
  seq: number;
}

const getReceiptStore = ({storage}: Session) =>
  storedValues<ReadReceipt>(scopeStorage(storage, 'receipts/'), STORAGE_FORMAT);

const getReceiptKey = ({threadId, seq}: ReadReceipt) => `${threadId}/${seq}`;

/** After a temporary error the receipt stays stored for `flushReadReceipts`. */
async function sendReceipt(session: Session, receipt: ReadReceipt) {
  try {
    await session.api.call(routes.markThreadRead, {
      params: {id: receipt.threadId},
      body: {seq: receipt.seq},
    });
  } catch (error) {
    if (isTemporary(error)) return;
  }
  await getReceiptStore(session).remove(getReceiptKey(receipt));
}

function clearCachedUnreadCount({api, queryClient}: Session, threadId: string) {
  const clearCount = (thread: Thread) =>
    thread.id === threadId ? {...thread, unreadCount: 0} : thread;
  for (const query of Object.values(QUERY_BY_FILTER)) {
    updateCached(queryClient, pagesOptions(api, routes.listThreads, {query}), list => ({
      ...list,
      pages: list.pages.map(page => ({...page, items: page.items.map(clearCount)})),
    }));
  }
}

/** Clears the unread count optimistically, and sends the receipt now or after a reconnect. */
export async function markThreadRead(session: Session, receipt: ReadReceipt) {
  clearCachedUnreadCount(session, receipt.threadId);
  // Settled independently, so that a full disk does not block the request.
  await Promise.allSettled([
    getReceiptStore(session).write(getReceiptKey(receipt), receipt),
    sendReceipt(session, receipt),
  ]);
}

export async function flushReadReceipts(session: Session) {
  const receipts = await getReceiptStore(session).readAll();
  for (const receipt of receipts) await sendReceipt(session, receipt);
}
