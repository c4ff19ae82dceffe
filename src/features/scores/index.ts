import type {Feature} from '@/shared/navigation';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    Score: {weekStart?: string};
    DriverScore: {driverId: string; weekStart?: string};
  }
}

export const scores: Feature = {};
