import type {RouteInput, Thread, routes} from '@vanside/contract';

export type ThreadsQuery = NonNullable<RouteInput<typeof routes.listThreads>['query']>;

export const QUERY_BY_FILTER = {
  all: {},
  unread: {filter: 'unread'},
  awaitingReply: {filter: 'awaitingReply'},
  hr: {kind: 'HR'},
} satisfies Record<string, ThreadsQuery>;

export type InboxFilterName = keyof typeof QUERY_BY_FILTER;

/** A search result previews its match. Returns that `seq`, unless it is the thread's last message. */
export const getMatchSeq = ({preview, lastSeq}: Thread) =>
  preview && preview.seq < lastSeq ? preview.seq : undefined;
