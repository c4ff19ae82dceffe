import type {Feature} from '@/shared/navigation';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    ChangeLog: undefined;
  }
}

export const changeLog: Feature = {};
