import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import {Linking} from 'react-native';
import {getCountry} from 'react-native-localize';
import type {Device} from '@/shared/device';
import {version} from '../../app.json';
import {CameraSurface} from './CameraSurface';
import {watchConnectivity} from './connectivity';
import {files} from './files';
import {locate} from './location';
import {notifier} from './notifier';
import {permissions} from './permissions';
import {pickPhoto} from './photo-picker';
import {serverUrl} from './server-url';
import {share} from './share';
import {SignatureSurface} from './SignatureSurface';
import {openSocket} from './socket';
import {pickSpreadsheet} from './spreadsheet-picker';
import {vault} from './vault';
import {VideoSurface} from './VideoSurface';

/** Has no `push`: a PushChannel on the platforms' own services would be added here. */
export const nativeDevice: Device = {
  serverUrl,
  appVersion: version,
  country: getCountry,

  vault,
  // The default store, unlike a named one, keeps itself out of iCloud backups.
  storage: AsyncStorage,
  files,

  connectivity: watchConnectivity(),
  httpAdapter: 'xhr',
  openSocket,

  permissions,
  locate,

  pickPhoto,
  pickSpreadsheet,
  share,
  copyText: text => Clipboard.setString(text),
  openLink: url => Linking.openURL(url),

  CameraSurface,
  SignatureSurface,
  VideoSurface,

  notifier,
};
