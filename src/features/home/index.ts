import type {Feature} from '@/shared/navigation';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    Home: undefined;
  }
}

export const home: Feature = {};
