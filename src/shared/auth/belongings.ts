import type {Device} from '@/shared/device';
import {downloadsOf} from '@/shared/lib/downloads';
import {personalFiles} from '@/shared/lib/personalFiles';
import {clearStorage, scopeStorage} from '@/shared/lib/storage';

export type Belongings = ReturnType<typeof belongingsOf>;

/** All that one person has on this phone. Nobody else's session is ever handed any of it. */
export function belongingsOf(device: Pick<Device, 'storage' | 'files'>, personId: string) {
  const area = (name: string) => scopeStorage(device.storage, `people/${personId}/${name}/`);
  const copies = {profile: area('profile'), cache: area('cache')};
  const work = {outbox: area('outbox'), features: area('features')};
  const files = personalFiles(device.files, personId);
  const downloads = downloadsOf(device.files, personId);

  /** Removes what the server can send again, and leaves unsent work and drafts. */
  async function removeCopies() {
    await Promise.all([...Object.values(copies).map(clearStorage), downloads.removeAll()]);
  }

  async function removeAll() {
    await Promise.all([
      removeCopies(),
      ...Object.values(work).map(clearStorage),
      files.removeAll(),
    ]);
  }

  return {...copies, ...work, files, downloads, removeCopies, removeAll};
}
