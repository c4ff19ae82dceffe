import type {PushMessage} from '@vanside/contract';
import {useEffect, useEffectEvent, useImperativeHandle} from 'react';
import {View} from 'react-native';
import type {
  CameraSurfaceProps,
  Device,
  PermissionName,
  PermissionState,
  SignatureSurfaceProps,
  VideoSurfaceProps,
} from '@/shared/device';
import {createMemoryStorage} from './memory-storage';
import {createScriptedServer} from './scripted-server';

const photo = {uri: 'file:///tmp/photo.jpg', name: 'photo.jpg', type: 'image/jpeg'};

function CameraSurface({ref, onReady}: CameraSurfaceProps) {
  useImperativeHandle(ref, () => ({capture: async () => photo}));
  const start = useEffectEvent(() => onReady({hasTorch: true}));
  useEffect(() => start(), []);
  return <View testID="camera-surface" />;
}

function SignatureSurface({ref, onChange}: SignatureSurfaceProps) {
  useImperativeHandle(ref, () => ({
    clear: () => onChange([]),
    read: async () => ({uri: 'data:image/png;base64,', name: 'signature.png', type: 'image/png'}),
  }));
  return <View testID="signature-surface" />;
}

function VideoSurface({ref}: VideoSurfaceProps) {
  useImperativeHandle(ref, () => ({seek() {}}));
  return <View testID="video-surface" />;
}

function createEmitter() {
  const listeners = new Set<(message: PushMessage) => void>();
  return {
    emit: (message: PushMessage) => listeners.forEach(listener => listener(message)),
    subscribe(listener: (message: PushMessage) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** A phone held in memory, with the server it talks to and a view of what the app did to it. */
export function createTestPhone({signedIn = true} = {}) {
  const tokens = signedIn ? {accessToken: 'access', refreshToken: 'refresh'} : null;
  const server = createScriptedServer();
  const {vault, storage, files, storedValues, fileNames} = createMemoryStorage(tokens);
  const shown: PushMessage[] = [];
  const taps = createEmitter();
  const pushes = createEmitter();
  const permissions: Record<PermissionName, PermissionState> = {
    camera: 'granted',
    location: 'granted',
    notifications: 'granted',
  };

  const device: Device = {
    serverUrl: 'https://vanside.test',
    appVersion: '1.0.0',
    country: () => 'US',
    ...server.network,
    vault,
    storage,
    files,
    permissions: {
      check: async name => permissions[name],
      async request(name) {
        if (permissions[name] === 'askable') permissions[name] = 'granted';
        return permissions[name];
      },
      openSettings: jest.fn(async () => {}),
    },
    locate: jest.fn(async () => ({latitude: 47.41, longitude: -122.25, accuracy: 20})),
    pickPhoto: jest.fn(async () => photo),
    pickSpreadsheet: jest.fn(async () => null),
    share: jest.fn(async () => {}),
    copyText: jest.fn(),
    openLink: jest.fn(async () => {}),
    CameraSurface,
    SignatureSurface,
    VideoSurface,
    notifier: {
      prepare: jest.fn(async () => {}),
      show: async message => void shown.push(message),
      clearByIds: jest.fn(async () => {}),
      clearAll: async () => void shown.splice(0),
      onOpen: taps.subscribe,
    },
    push: {register: async () => 'push-token', onMessage: pushes.subscribe, setEnabled: jest.fn()},
  };

  return {
    device,
    server,
    stored: storedValues,
    files: fileNames,
    permissions,
    shown,
    tapNotification: taps.emit,
    receivePush: pushes.emit,
  };
}

export type TestPhone = ReturnType<typeof createTestPhone>;
