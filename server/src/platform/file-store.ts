import {randomUUID} from 'node:crypto';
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
  remove(name: string): Promise<void>;
}

// Names start with a random id, so its first two characters spread files over 256 folders.
const relativePath = (name: string) => join(name.slice(0, 2), name);

export function createFileStore(root: string): FileStore {
  const pathOf = (name: string) => join(root, relativePath(name));

  return {
    async write(name, content) {
      const partial = `${pathOf(name)}.${randomUUID()}.partial`;
      try {
        await mkdir(dirname(partial), {recursive: true});
        await writeFile(partial, content, {flush: true, mode: 0o640});
        await rename(partial, pathOf(name));
      } catch (error) {
        await rm(partial, {force: true}).catch(() => undefined);
        throw error instanceof Refusal ? error : unavailable(error);
      }
    },
    read: name =>
      readFile(pathOf(name)).catch((error: unknown) => {
        throw unavailable(error);
      }),
    send: (response, name, contentType) =>
      response.sendFile(relativePath(name), {root, headers: {'Content-Type': contentType}}),
    remove: name => rm(pathOf(name), {force: true}),
  };
}
