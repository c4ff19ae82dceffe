import type {Feature} from '@/shared/navigation';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    Notifications: undefined;
  }
}

export const notifications: Feature = {};
