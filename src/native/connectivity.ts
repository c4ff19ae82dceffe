import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {Connectivity} from '@/shared/device';

export function watchConnectivity(): Connectivity {
  const listeners = new Set<(online: boolean) => void>();
  let online = true;

  // Left on, the probe polls Google from iOS. The app's own requests show what is reachable.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(({isConnected}) => {
    if (online === (isConnected !== false)) return;
    online = !online;
    listeners.forEach(listener => listener(online));
  });
  // iOS reports no change that happens while the app is in the background.
  AppState.addEventListener('change', state => {
    if (state === 'active') void NetInfo.refresh();
  });

  return {
    isOnline: () => online,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
