import type {FileStore, LocalFile} from '@/shared/device';
import {newId} from './ids';

/** A file that survives a restart. It is plain data, so a draft or a queued item can hold it. */
export interface KeptFile {
  storedName: string;
  type: string;
}

export type PersonalFiles = ReturnType<typeof personalFiles>;

/** One person's part of the phone's file store. */
export function personalFiles(store: FileStore, personId: string) {
  return {
    async keep(file: LocalFile): Promise<KeptFile> {
      // iOS picks an image's decoder by the file's extension.
      const storedName = `${personId}_${newId()}.${file.type.split('/').pop()}`;
      await store.keep(file, storedName);
      return {storedName, type: file.type};
    },
    /** Null when the file is gone. */
    async open({storedName, type}: KeptFile): Promise<LocalFile | null> {
      const uri = await store.uriOf(storedName);
      return uri ? {uri, name: storedName, type} : null;
    },
    remove: ({storedName}: KeptFile) => store.remove(storedName),
    async removeAll(): Promise<void> {
      const own = (await store.list()).filter(name => name.startsWith(personId));
      await Promise.all(own.map(name => store.remove(name)));
    },
  };
}
