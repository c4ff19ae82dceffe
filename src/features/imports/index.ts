import {STAFF, type ImportKind} from '@vanside/contract';
import type {Feature} from '@/shared/navigation';
import {ImportHistoryScreen} from './ui/ImportHistoryScreen';
import {ImportScreen} from './ui/ImportScreen';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    Import: {kind: ImportKind};
    ImportHistory: {kind?: ImportKind};
  }
}

export const imports: Feature = {
  screens: {
    Import: {component: ImportScreen, roles: STAFF},
    ImportHistory: {component: ImportHistoryScreen, roles: STAFF},
  },
};
