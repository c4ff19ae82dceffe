import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {readAsDataUri, type Device} from '@/shared/device';
import {copyToPath, removePath} from './files';

export const share: Device['share'] = async ({name, type, content}) => {
  // The receiving app may read the file after the sheet closes, so it stays until the next share.
  const folder = `${BlobUtil.fs.dirs.CacheDir}/shared`;
  await removePath(folder);

  const path = `${folder}/${name.replace(/[\s/\\:%?#]+/g, '-')}`;
  await copyToPath(await readAsDataUri(content), path);
  await Share.open({url: encodeURI(`file://${path}`), type, failOnCancel: false});
};
