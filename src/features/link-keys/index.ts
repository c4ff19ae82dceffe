import {STAFF} from '@vanside/contract';
import type {Feature} from '@/shared/navigation';
import {LinkKeysScreen} from './ui/LinkKeysScreen';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    LinkKeys: undefined;
  }
}

export const linkKeys: Feature = {screens: {LinkKeys: {component: LinkKeysScreen, roles: STAFF}}};
