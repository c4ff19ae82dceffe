import {mkdir, readFile, rename, rm, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import type {Response} from 'express';
import {Refusal, unavailable} from './errors';

export interface FileStore {
  /** Resolves once the whole file is on disk. A failure leaves nothing behind. */
  write(name: string, content: Buffer | AsyncIterable<Buffer>): Promise<void>;
  read(name: string): Promise<Buffer>;
  /** Streams a file as the answer, honouring Range. */
  send(response: Response, name: string, contentType: string): void;
  /** Also removes the partial file of a write that a crash interrupted. */
  remove(name: string): Promise<void>;
}

// `name` starts with a UUID, so its first two characters spread files over 256 directories.
const getRelativePath = (name: string) => join(name.slice(0, 2), name);

export function createFileStore(root: string): FileStore {
  const getPath = (name: string) => join(root, getRelativePath(name));
  const getPartialPath = (name: string) => `${getPath(name)}.partial`;

  return {
    async write(name, content) {
      const partialPath = getPartialPath(name);
      try {
        await mkdir(dirname(partialPath), {recursive: true});
        await writeFile(partialPath, content, {flush: true, mode: 0o640});
        await rename(partialPath, getPath(name));
      } catch (error) {
        await rm(partialPath, {force: true}).catch(() => undefined);
        throw error instanceof Refusal ? error : unavailable(error);
      }
    },
    read: name =>
      readFile(getPath(name)).catch((error: unknown) => {
        throw unavailable(error);
      }),
    send: (response, name, contentType) =>
      response.sendFile(getRelativePath(name), {root, headers: {'Content-Type': contentType}}),
    async remove(name) {
      await rm(getPath(name), {force: true});
      await rm(getPartialPath(name), {force: true});
    },
  };
}
