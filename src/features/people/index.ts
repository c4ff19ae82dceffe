import type {Feature} from '@/shared/navigation';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    Person: {id: string};
  }
}

export const people: Feature = {};
