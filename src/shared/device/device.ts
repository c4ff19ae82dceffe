import type {AxiosRequestConfig} from 'axios';
import type {ComponentType} from 'react';
import type {Notifier, PushChannel} from './alerts';
import type {Connectivity, SocketOpener} from './network';
import type {FileStore, KeyValueStorage, LocalFile, TokenVault} from './storage';
import type {CameraSurfaceProps, SignatureSurfaceProps, VideoSurfaceProps} from './surfaces';

export type PermissionName = 'camera' | 'location' | 'notifications';

/** `askable`: the system will still show its prompt. `denied`: only its settings can change it. */
export type PermissionState = 'granted' | 'askable' | 'denied';

export interface Permissions {
  check(name: PermissionName): Promise<PermissionState>;
  request(name: PermissionName): Promise<PermissionState>;
  openSettings(name: PermissionName): Promise<void>;
}

export interface Position {
  latitude: number;
  longitude: number;
  /** In metres. */
  accuracy: number;
}

/** All that the app needs from the phone it runs on. Each entry point hands one in. */
export interface Device {
  serverUrl: string;
  appVersion: string;
  /** The ISO code of the phone's region, which need not be a country with phone numbers. */
  country(): string;

  vault: TokenVault;
  storage: KeyValueStorage;
  files: FileStore;

  connectivity: Connectivity;
  httpAdapter: AxiosRequestConfig['adapter'];
  openSocket: SocketOpener;

  permissions: Permissions;
  /** Needs the location permission, and rejects when there is no fix in time. */
  locate(timeoutMs: number): Promise<Position>;

  /** Pickers answer null when the person backs out. */
  pickPhoto(): Promise<LocalFile | null>;
  pickSpreadsheet(): Promise<LocalFile | null>;
  /** Offers a downloaded file to save or send on. */
  share(file: {name: string; type: string; content: Blob}): Promise<void>;
  copyText(text: string): void;
  /** Opens a web page, or the dialler for a `tel:` link. */
  openLink(url: string): Promise<void>;

  CameraSurface: ComponentType<CameraSurfaceProps>;
  SignatureSurface: ComponentType<SignatureSurfaceProps>;
  VideoSurface: ComponentType<VideoSurfaceProps>;

  notifier: Notifier;
  push?: PushChannel;
}
