import {ROLES} from '@vanside/contract';
import type {Feature} from '@/shared/navigation';
import {OutboxScreen} from './ui/OutboxScreen';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    Outbox: undefined;
  }
}

export const outbox: Feature = {
  screens: {Outbox: {component: OutboxScreen, roles: ROLES}},
};
