import {limits, routes} from '@vanside/contract';
import {defineOfflinePages, usePages} from '@/shared/api';

// Only the first page of a list is persisted, so request the maximum page size.
const LIST_INPUT = {query: {limit: limits.pageRows}};

export const useOwnDocuments = () => usePages(routes.listDocuments, LIST_INPUT);

/** The list includes each `body`, and fetching it does not set `openedAt`. */
export const ownDocumentsQuery = defineOfflinePages(routes.listDocuments, LIST_INPUT);
