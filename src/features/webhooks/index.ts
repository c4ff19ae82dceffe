import {STAFF} from '@vanside/contract';
import type {Feature} from '@/shared/navigation';
import {WebhookScreen} from './ui/WebhookScreen';
import {WebhooksScreen} from './ui/WebhooksScreen';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    Webhooks: undefined;
    Webhook: {id: string};
  }
}

export const webhooks: Feature = {
  screens: {
    Webhooks: {component: WebhooksScreen, roles: STAFF},
    Webhook: {component: WebhookScreen, roles: STAFF},
  },
};
