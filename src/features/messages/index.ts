import type {Feature} from '@/shared/navigation';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    Messages: undefined;
    Inbox: undefined;
    Thread: ({threadId: string} | {driverId: string; kind: 'Dispatch' | 'HR'}) & {draft?: string};
  }
}

export const messages: Feature = {};
