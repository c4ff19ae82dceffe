import type {Feature} from '@/shared/navigation';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    BagOrder: undefined;
    BagTypes: undefined;
  }
}

export const bagOrders: Feature = {};
