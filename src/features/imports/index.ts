import type {Feature} from '@/shared/navigation';

type ImportKind = 'roster' | 'routes' | 'scores' | 'safety-events';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    Import: {kind: ImportKind};
    ImportHistory: {kind?: ImportKind};
  }
}

export const imports: Feature = {};
