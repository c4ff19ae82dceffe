import {routes} from '@vanside/contract';
import {useMemo} from 'react';
import type {ThreadAddress} from '@/entities/message';
import {usePages, useRead} from '@/shared/api';
import {useOutboxItems} from '@/shared/outbox';
import type {ThreadsQuery} from './inboxFilters';
import {getAddressKey} from './threadQuery';

export const useThreads = (query: ThreadsQuery = {}) =>
  usePages(routes.listThreads, {query}, {keepPrevious: !!query.search, persist: !query.search});

export const useUnreadMessageCount = () =>
  useThreads().items.reduce((total, thread) => total + thread.unreadCount, 0);

export const useUnreadThreadCount = () => useRead(routes.getInboxCounts).data?.unread;

/** A thread's messages that are still in the outbox, oldest first. */
export function useQueuedMessages(address: ThreadAddress) {
  const outboxItems = useOutboxItems('message');
  const addressKey = getAddressKey(address);
  return useMemo(
    () => outboxItems.filter(({payload}) => getAddressKey(payload) === addressKey),
    [outboxItems, addressKey],
  );
}
