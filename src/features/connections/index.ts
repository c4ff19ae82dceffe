import {STAFF} from '@vanside/contract';
import type {Feature} from '@/shared/navigation';
import {ConnectionsScreen} from './ui/ConnectionsScreen';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    Connections: undefined;
  }
}

export const connections: Feature = {
  screens: {Connections: {component: ConnectionsScreen, roles: STAFF}},
};
