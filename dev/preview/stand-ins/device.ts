import type {Device} from '@/shared/device';
import {version} from '../../../app.json';
import type {PhoneSystem} from '../phone/system';
import {serverUrl} from '../server';
import {CameraSurface} from './CameraSurface';
import {createFileStore, download, pickFile} from './files';
import {createConnectivity, createHttpAdapter, createSocketOpener} from './network';
import {createNotifier} from './notifier';
import {createPermissions} from './permissions';
import {createLocalPushChannel} from './push-channel';
import {SignatureSurface} from './SignatureSurface';
import {createAppStorage, createVault} from './storage';
import {VideoSurface} from './VideoSurface';

const STATION_LOT = {latitude: 47.4129, longitude: -122.2487, accuracy: 18};

export const createBrowserDevice = (phoneName: string, system: PhoneSystem): Device => ({
  serverUrl,
  appVersion: version,
  country: () => 'US',

  vault: createVault(system),
  storage: createAppStorage(phoneName),
  files: createFileStore(phoneName),

  connectivity: createConnectivity(system),
  httpAdapter: createHttpAdapter(system),
  openSocket: createSocketOpener(system),

  permissions: createPermissions(system),
  async locate() {
    if (system.getState().permissions.location !== 'granted') throw new Error('Location is off.');
    return STATION_LOT;
  },

  pickPhoto: () => pickFile('image/jpeg,image/png'),
  pickSpreadsheet: () => pickFile('.csv,.tsv,.txt,.xlsx'),
  share: download,
  copyText: text => void navigator.clipboard.writeText(text),
  openLink: async url => system.setState(({openedLinks}) => ({openedLinks: [url, ...openedLinks]})),

  CameraSurface,
  SignatureSurface,
  VideoSurface,

  notifier: createNotifier(system),
  push: createLocalPushChannel(system),
});
