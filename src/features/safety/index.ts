import type {Feature} from '@/shared/navigation';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    Safety: undefined;
    SafetyEvent: {id: string};
    SafetyEvents: {driverId?: string; weekStart?: string};
  }
}

export const safety: Feature = {};
