import {queryOptions, type QueryClient} from '@tanstack/react-query';
import {limits, routes, type Message, type RouteInput} from '@vanside/contract';
import type {Api} from '@/shared/api/client';
import {cachingOf, updateCached} from '@/shared/api/reads';
import {mergeMessages} from './mergeMessages';

const RETAINED_MESSAGE_COUNT = 100;
const MAX_CATCH_UP_COUNT = 1_000;

export interface QueryContext {
  api: Api;
  queryClient: QueryClient;
}

type MessagesQuery = RouteInput<typeof routes.listMessages>['query'];

const fetchPage = (api: Api, threadId: string, query?: MessagesQuery) =>
  api.call(routes.listMessages, {params: {id: threadId}, query});

async function fetchLatestMessages(api: Api, threadId: string) {
  const {items: newestFirst} = await fetchPage(api, threadId);
  return [...newestFirst].reverse();
}

/** Returns undefined when more than MAX_CATCH_UP_COUNT messages follow `lastSeq`. */
async function fetchMessagesAfter(api: Api, threadId: string, lastSeq: number) {
  const messages: Message[] = [];
  while (messages.length < MAX_CATCH_UP_COUNT) {
    const after = messages.at(-1)?.seq ?? lastSeq;
    const {items, nextCursor} = await fetchPage(api, threadId, {after, limit: limits.pageRows});
    messages.push(...items);
    if (!nextCursor) return messages;
  }
  return undefined;
}

/** A thread's latest messages, contiguous and ascending by `seq`. A refetch loads only newer ones. */
export function getHistoryOptions(api: Api, threadId: string) {
  return queryOptions<Message[]>({
    queryKey: [routes.listMessages.path, 'history', threadId],
    async queryFn({client, queryKey}) {
      // Read again after the fetch, because socket events can extend the cache meanwhile.
      const getCached = () => client.getQueryData<Message[]>(queryKey) ?? [];
      const lastMessage = getCached().at(-1);
      const missed = lastMessage && (await fetchMessagesAfter(api, threadId, lastMessage.seq));
      return missed ? mergeMessages(getCached(), missed) : fetchLatestMessages(api, threadId);
    },
    structuralSharing: false,
    ...cachingOf(routes.listMessages),
  });
}

export function addToHistory(
  {api, queryClient}: QueryContext,
  threadId: string,
  messages: Message[],
) {
  updateCached(queryClient, getHistoryOptions(api, threadId), history =>
    mergeMessages(history, messages),
  );
}

export async function loadMessagesBefore(context: QueryContext, threadId: string, seq: number) {
  const {items} = await fetchPage(context.api, threadId, {before: seq, limit: limits.pageRows});
  addToHistory(context, threadId, items);
}

/** Refetches the history unless it contains `messageId`. An uncached thread is left unloaded. */
export async function ensureMessageCached(
  {api, queryClient}: QueryContext,
  threadId: string,
  messageId: string,
) {
  const options = getHistoryOptions(api, threadId);
  const query = queryClient.getQueryCache().find<Message[]>({queryKey: options.queryKey});
  const hasMessage = () => query?.state.data?.some(message => message.id === messageId);
  if (!query || hasMessage()) return;
  // The response to an in-flight fetch can predate the message, so a second fetch may be needed.
  await query.promise?.catch(() => {});
  if (!hasMessage()) await queryClient.query(options);
}

/** Drops all but the latest RETAINED_MESSAGE_COUNT messages, to bound the persisted cache. */
export function trimHistory({api, queryClient}: QueryContext, threadId: string) {
  updateCached(queryClient, getHistoryOptions(api, threadId), history =>
    history.length > RETAINED_MESSAGE_COUNT ? history.slice(-RETAINED_MESSAGE_COUNT) : history,
  );
}
