import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {readAsDataUri, type Device, type FileStore, type LocalFile} from '@/shared/device';

/** Every local file in the preview is a `data:` URI, so keeping one is storing that text. */
export function createFileStore(phoneName: string): FileStore {
  const stored = createAsyncStorage(`${phoneName}.files`);
  return {
    keep: (file, storedName) => stored.setItem(storedName, file.uri),
    uriOf: storedName => stored.getItem(storedName),
    remove: storedName => stored.removeItem(storedName),
    list: () => stored.getAllKeys(),
    async toFormData({uri, name, type}) {
      const content = await (await fetch(uri)).blob();
      const form = new FormData();
      form.append('file', new File([content], name, {type}));
      return form;
    },
  };
}

export async function pickFile(accept: string): Promise<LocalFile | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    hidden: true,
  });
  document.body.append(input);
  await new Promise(resolve => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  return file ? {uri: await readAsDataUri(file), name: file.name, type: file.type} : null;
}

export const download: Device['share'] = async ({name, content}) => {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), {href, download: name}).click();
  URL.revokeObjectURL(href);
};
