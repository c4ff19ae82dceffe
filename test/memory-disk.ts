const entries = new Map<string, string>();

function read(path: string) {
  const content = entries.get(path);
  if (content === undefined) throw new Error(`${path} does not exist.`);
  return content;
}

function create(path: string, content: string) {
  if (entries.has(path)) throw new Error(`${path} already exists.`);
  entries.set(path, content);
}

const folderOf = (path: string) => path.slice(0, path.lastIndexOf('/'));
const pathsIn = (folder: string) => [...entries.keys()].filter(path => folderOf(path) === folder);

/** react-native-blob-util's `fs`, refusing whatever its iOS or its Android source refuses. */
export const memoryDisk = {
  entries,
  dirs: {DocumentDir: '/documents', CacheDir: '/cache'},
  exists: async (path: string) => entries.has(path),
  mkdir: async (path: string) => create(path, ''),
  async cp(from: string, to: string) {
    read(folderOf(to));
    create(to, read(from));
  },
  async writeFile(path: string, base64: string) {
    entries.set(folderOf(path), '').set(path, atob(base64));
  },
  async ls(folder: string) {
    read(folder);
    return pathsIn(folder).map(path => path.slice(folder.length + 1));
  },
  async unlink(path: string) {
    read(path);
    for (const gone of [path, ...pathsIn(path)]) entries.delete(gone);
  },
};
