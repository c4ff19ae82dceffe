import {STAFF} from '@vanside/contract';
import type {Feature} from '@/shared/navigation';
import {ChangeLogScreen} from './ui/ChangeLogScreen';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    ChangeLog: {personId?: string};
  }
}

export const changeLog: Feature = {
  screens: {ChangeLog: {component: ChangeLogScreen, roles: STAFF}},
};
