import pLimit from 'p-limit';
import {createStore} from 'zustand/vanilla';
import type {KeyValueStorage} from '@/shared/device';
import {newId} from '@/shared/lib/ids';
import type {PersonalFiles} from '@/shared/lib/personalFiles';
import {storedValues} from '@/shared/lib/storage';
import type {NewItem, OutboxItem} from './items';

const FORMAT = 1;

/** A row that names successors has been replaced, whether or not their own rows exist yet. */
type Row = OutboxItem & {successors?: OutboxItem[]};

export interface ShelfOptions {
  storage: KeyValueStorage;
  files: PersonalFiles;
  now(): number;
}

export type Shelf = Awaited<ReturnType<typeof openShelf>>;

/** The queued items, oldest first. Each change is stored before it shows in `view`. */
export async function openShelf({storage, files, now}: ShelfOptions) {
  const rows = storedValues<Row>(storage, FORMAT);
  const runExclusively = pLimit(1);
  const write = ({progress, ...row}: Row) => rows.write(row.clientId, row);

  async function handOver(clientId: string, successors: OutboxItem[]) {
    await Promise.all(successors.map(write));
    await rows.remove(clientId);
  }

  for (const {clientId, successors} of await rows.readAll()) {
    if (successors) await handOver(clientId, successors);
  }
  const stored: OutboxItem[] = (await rows.readAll()).sort((a, b) => a.sequence - b.sequence);
  const view = createStore(() => ({items: stored}));
  let lastSequence = stored.at(-1)?.sequence ?? 0;
  let isClosed = false;

  const items = () => view.getState().items;
  const find = (clientId: string) => items().find(item => item.clientId === clientId);

  async function build({kind, payload, photos = [], clientId}: NewItem): Promise<OutboxItem> {
    return {
      clientId: clientId ?? newId(),
      kind,
      payload,
      sequence: ++lastSequence,
      queuedAt: new Date(now()).toISOString(),
      photos: await Promise.all(
        photos.map(async photo => ('storedName' in photo ? photo : files.keep(photo))),
      ),
    };
  }

  /** Changes what is shown of an item, but not what is stored. */
  function show(clientId: string, change: Partial<OutboxItem>) {
    view.setState({
      items: items().map(item => (item.clientId === clientId ? {...item, ...change} : item)),
    });
  }

  async function removeUnusedPhotos({photos}: OutboxItem) {
    const inUse = new Set(items().flatMap(item => item.photos.map(photo => photo.storedName)));
    await Promise.allSettled(
      photos.filter(photo => !inUse.has(photo.storedName)).map(files.remove),
    );
  }

  return {
    view,
    items,
    find,
    show,

    add: (work: NewItem) =>
      runExclusively(async () => {
        if (work.clientId && find(work.clientId)) return;
        const item = await build(work);
        await write(item);
        view.setState({items: [...items(), item]});
      }),

    change: (clientId: string, change: Partial<OutboxItem>) =>
      runExclusively(async () => {
        const item = find(clientId);
        if (!item || isClosed) return;
        await write({...item, ...change});
        show(clientId, change);
      }),

    remove: (clientId: string, replacements: NewItem[] = []) =>
      runExclusively(async () => {
        const item = find(clientId);
        if (!item || isClosed) return;
        const successors = await Promise.all(replacements.map(build));
        // Storage has no transactions, so this one write is what makes the replacement happen.
        if (successors.length > 0) await write({...item, successors});
        await handOver(clientId, successors);
        const others = items().filter(other => other.clientId !== clientId);
        view.setState({items: [...others, ...successors]});
        await removeUnusedPhotos(item);
      }),

    /** A late answer must not write back a row that the next session has removed. */
    close: () =>
      runExclusively(() => {
        isClosed = true;
      }),
  };
}
