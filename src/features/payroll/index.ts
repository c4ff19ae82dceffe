import type {Feature} from '@/shared/navigation';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    Payroll: undefined;
    PayDays: undefined;
  }
}

export const payroll: Feature = {};
