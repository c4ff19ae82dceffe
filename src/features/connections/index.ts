import type {Feature} from '@/shared/navigation';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    Connections: undefined;
  }
}

export const connections: Feature = {};
