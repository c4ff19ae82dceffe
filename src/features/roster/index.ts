import type {Feature} from '@/shared/navigation';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    Roster: undefined;
  }
}

export const roster: Feature = {};
