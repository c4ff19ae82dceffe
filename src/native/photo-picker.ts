import {launchImageLibrary} from 'react-native-image-picker';
import type {LocalFile} from '@/shared/device';

const LONGEST_SIDE = 2048;

export async function pickPhoto(): Promise<LocalFile | null> {
  const {assets, errorCode, errorMessage} = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: LONGEST_SIDE,
    maxHeight: LONGEST_SIDE,
    // Below 1, both platforms re-encode HEIC, which the server cannot read, as JPEG.
    quality: 0.8,
  });
  if (errorCode) throw new Error(errorMessage ?? errorCode);

  const photo = assets?.[0];
  if (!photo?.uri) return null;
  return photo.type === 'image/png'
    ? {uri: photo.uri, name: 'photo.png', type: 'image/png'}
    : {uri: photo.uri, name: 'photo.jpg', type: 'image/jpeg'};
}
