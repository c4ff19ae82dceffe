import type {Feature} from '@/shared/navigation';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    FleetSettings: undefined;
  }
}

export const fleet: Feature = {};
