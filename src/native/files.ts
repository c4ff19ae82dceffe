import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type {FileStore} from '@/shared/device';

const {fs} = BlobUtil;
const folder = `${fs.dirs.DocumentDir}/kept`;
const pathOf = (storedName: string) => `${folder}/${storedName}`;

async function ensureFolder() {
  // mkdir rejects when the folder is there, perhaps just made for another photo.
  await fs.mkdir(folder).catch(async (error: unknown) => {
    if (!(await fs.exists(folder))) throw error;
  });
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(folder);
}

/** Android's unlink rejects for a missing path. */
export async function removePath(path: string) {
  if (await fs.exists(path)) await fs.unlink(path);
}

/** Puts what a `file:` or base64 `data:` URI holds at a path that is not yet taken. */
export async function copyToPath(uri: string, path: string) {
  if (uri.startsWith('data:')) await fs.writeFile(path, uri.slice(uri.indexOf(',') + 1), 'base64');
  else await fs.cp(decodeURIComponent(uri.replace('file://', '')), path);
}

export const files: FileStore = {
  async keep({uri}, storedName) {
    const path = pathOf(storedName);
    if (uri === `file://${path}`) return;
    await ensureFolder();
    await removePath(path);
    await copyToPath(uri, path);
  },

  async uriOf(storedName) {
    const path = pathOf(storedName);
    return (await fs.exists(path)) ? `file://${path}` : null;
  },

  remove: storedName => removePath(pathOf(storedName)),

  list: async () => ((await fs.exists(folder)) ? fs.ls(folder) : []),

  async toFormData({uri, name, type}) {
    const form = new FormData();
    form.append('file', {uri, name, type});
    return form;
  },
};
