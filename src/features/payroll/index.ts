import {DRIVERS, STAFF} from '@vanside/contract';
import type {Feature} from '@/shared/navigation';
import {PayDaysScreen} from './ui/PayDaysScreen';
import {PayrollScreen} from './ui/PayrollScreen';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    Payroll: undefined;
    PayDays: undefined;
  }
}

export const payroll: Feature = {
  screens: {
    Payroll: {component: PayrollScreen, roles: STAFF},
    PayDays: {component: PayDaysScreen, roles: DRIVERS},
  },
};
