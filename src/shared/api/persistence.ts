import type {DehydratedState, InfiniteData, QueryClient} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
  type Persister,
} from '@tanstack/react-query-persist-client';
import pLimit from 'p-limit';
import type {KeyValueStorage} from '@/shared/device';
import type {Timer} from '@/shared/lib/backoff';
import {clearStorage, scopeStorage, storedValues} from '@/shared/lib/storage';
import {CACHE_LIFE_MS} from './reads';

const FORMAT = 1;
const SAVE_EVERY_MS = 250;

// Android can't read back a row of over 2 MB, and a character may take three bytes.
const ROW_CHARS = 600_000;
const TOTAL_CHARS = 2_000_000;
const MOST_ROWS = 200;

type Row = DehydratedState['queries'][number];
type Stamp = Omit<PersistedClient, 'clientState'>;

/** A failed refetch leaves the last answer good, and a long list needs only its first page. */
function trimmed(row: Row): Row {
  let {data} = row.state;
  if (row.queryType === 'infinite') {
    const {pages, pageParams} = data as InfiniteData<unknown>;
    data = {pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1)};
  }
  return {
    ...row,
    state: {...row.state, data, status: 'success', error: null, fetchFailureReason: null},
  };
}

/** Keeps a row for each query, the newest first as far as the limits go, and writes only changes. */
function rowPersister(storage: KeyValueStorage): Persister {
  const stamps = storedValues<Stamp>(storage, FORMAT);
  const rows = storedValues<Row>(scopeStorage(storage, 'rows/'), FORMAT);
  const measured = new WeakMap<object, number>();
  let onDisk = new Map<string, unknown>();

  const dataByHash = (queries: Row[]) =>
    new Map(queries.map(row => [row.queryHash, row.state.data]));

  function charsOf(row: Row): number {
    const data = Object(row.state.data) as object;
    const chars = measured.get(data) ?? JSON.stringify(trimmed(row)).length;
    measured.set(data, chars);
    return chars;
  }

  function thoseThatFit(queries: Row[]): Row[] {
    let room = TOTAL_CHARS;
    return queries
      .filter(row => charsOf(row) <= ROW_CHARS)
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
      .slice(0, MOST_ROWS)
      .filter(row => (room -= charsOf(row)) >= 0);
  }

  return {
    async persistClient({clientState, ...stamp}) {
      const kept = thoseThatFit(clientState.queries);
      const next = dataByHash(kept);
      const dropped = [...onDisk.keys()].filter(hash => !next.has(hash));
      const changed = kept.filter(row => onDisk.get(row.queryHash) !== row.state.data);
      await Promise.all([
        stamps.write('stamp', stamp),
        ...dropped.map(rows.remove),
        ...changed.map(row => rows.write(row.queryHash, trimmed(row))),
      ]);
      onDisk = next;
    },
    async restoreClient() {
      const [stamp, queries] = await Promise.all([stamps.read('stamp'), rows.readAll()]);
      onDisk = dataByHash(queries);
      return stamp && {...stamp, clientState: {queries, mutations: []}};
    },
    async removeClient() {
      onDisk.clear();
      await clearStorage(storage);
    },
  };
}

/**
 * Fills the client from storage and keeps storage up to date, until the answer is called. The
 * cache is only a copy, so the app carries on when it can't be read or written.
 */
export async function persistCache(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  appVersion: string,
): Promise<() => Promise<void>> {
  const options = {queryClient, persister: rowPersister(storage), buster: appVersion};
  const runExclusively = pLimit(1);
  let timer: Timer | undefined;

  function save() {
    clearTimeout(timer);
    timer = undefined;
    return runExclusively(() =>
      persistQueryClientSave({
        ...options,
        dehydrateOptions: {
          shouldDehydrateQuery: ({meta, state}) => !!meta?.persist && state.data !== undefined,
        },
      }),
    ).catch(() => {});
  }

  await persistQueryClientRestore({
    ...options,
    maxAge: CACHE_LIFE_MS,
    hydrateOptions: {defaultOptions: {queries: {gcTime: CACHE_LIFE_MS}}},
  }).catch(() => {});

  const unsubscribe = queryClient.getQueryCache().subscribe(event => {
    const hasDataChanged =
      event.type === 'updated' && ['success', 'setState'].includes(event.action.type);
    if (hasDataChanged || event.type === 'removed') timer ??= setTimeout(save, SAVE_EVERY_MS);
  });

  return () => {
    unsubscribe();
    return save();
  };
}
