import {STAFF} from '@vanside/contract';
import type {Feature} from '@/shared/navigation';
import {FleetSettingsScreen} from './ui/FleetSettingsScreen';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    FleetSettings: undefined;
  }
}

export const fleet: Feature = {
  screens: {FleetSettings: {component: FleetSettingsScreen, roles: STAFF}},
};
