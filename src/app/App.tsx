import type {Device} from '@/shared/device';
import {Screens} from './navigation/Screens';
import {Providers} from './providers/Providers';

export function App({device}: {device: Device}) {
  return (
    <Providers device={device}>
      <Screens />
    </Providers>
  );
}
