import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type {LocalFile} from '@/shared/device';

export async function pickSpreadsheet(): Promise<LocalFile | null> {
  try {
    const [picked] = await pick({type: [types.csv, types.plainText, types.xlsx].flat()});
    const name = picked.name ?? 'spreadsheet';
    // The picked address is only on loan from the app that holds the file.
    const [copy] = await keepLocalCopy({
      files: [{uri: picked.uri, fileName: name}],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(copy.copyError);
    return {uri: copy.localUri, name, type: picked.type ?? 'application/octet-stream'};
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}
