export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

/** The keychain or keystore. `read` rejects when the vault is locked, which is not a sign-out. */
export interface TokenVault {
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** A file on this phone. Its `uri` (`file:` or `data:`) may not outlive the running app. */
export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

/** Files that must survive a restart. They go by name, since iOS moves the folder on updates. */
export interface FileStore {
  keep(file: LocalFile, storedName: string): Promise<void>;
  /** The stored file's present address, or null when it is gone. */
  uriOf(storedName: string): Promise<string | null>;
  remove(storedName: string): Promise<void>;
  list(): Promise<string[]>;
  /** A multipart body that holds the file in its `file` field. */
  toFormData(file: LocalFile): Promise<FormData>;
}
