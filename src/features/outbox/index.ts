import type {Feature} from '@/shared/navigation';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    Outbox: undefined;
  }
}

export const outbox: Feature = {};
