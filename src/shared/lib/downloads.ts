import {MEGABYTE} from '@vanside/contract';
import pLimit from 'p-limit';
import type {FileStore} from '@/shared/device';
import {readAsDataUri} from '@/shared/device/data-uri';

const MOST_BYTES = 50 * MEGABYTE;

/**
 * One person's copies of files that never change on the server. The oldest make room for new ones.
 * A copy's name holds its place in line, its size and its id, so there is no index to go stale.
 */
export function downloadsOf(store: FileStore, personId: string, mostBytes = MOST_BYTES) {
  const prefix = `download-${personId}`;
  const runExclusively = pLimit(1);
  let copies: ReturnType<typeof copyNamed>[] | undefined;
  let isRemoved = false;

  function copyNamed(name: string) {
    const [, place, bytes, id] = name.split('.');
    return {name, place: Number(place), bytes: Number(bytes), id};
  }

  async function newestFirst() {
    return (copies ??= (await store.list())
      .filter(name => name.startsWith(prefix))
      .map(copyNamed)
      .sort((a, b) => b.place - a.place));
  }

  async function shrinkTo(room: number) {
    const all = await newestFirst();
    copies = all.filter(({bytes}) => (room -= bytes) > 0);
    await Promise.all(all.slice(copies.length).map(({name}) => store.remove(name)));
  }

  async function find(id: string) {
    const copy = (await runExclusively(newestFirst)).find(candidate => candidate.id === id);
    return copy && store.uriOf(copy.name);
  }

  async function keep(id: string, uri: string, {size, type}: Blob) {
    if (isRemoved) return null;
    await shrinkTo(mostBytes - size);
    const older = await newestFirst();
    // iOS picks an image's decoder by the file's extension.
    const name = [prefix, (older[0]?.place ?? 0) + 1, size, id, type.split('/').pop()].join('.');
    await store.keep({uri, name, type}, name);
    copies = [copyNamed(name), ...older];
    return store.uriOf(name);
  }

  return {
    /** Downloads the file only when there is no copy. With no room for one, it still shows. */
    async uriOf(id: string, download: () => Promise<Blob>): Promise<string> {
      const known = await find(id);
      if (known) return known;
      const content = await download();
      const inMemory = await readAsDataUri(content);
      return (
        (await runExclusively(() => keep(id, inMemory, content)).catch(() => null)) ?? inMemory
      );
    },

    /** A download that is still on its way is not kept either. */
    removeAll() {
      isRemoved = true;
      return runExclusively(() => shrinkTo(0));
    },
  };
}
