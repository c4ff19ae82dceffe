import type {Feature} from '@/shared/navigation';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    Documents: undefined;
    DocumentList: {driverId?: string};
    Document: {id: string};
    IssueDocument: {driverId?: string; kind?: 'WriteUp' | 'CorrectiveAction'; body?: string};
  }
}

export const documents: Feature = {};
