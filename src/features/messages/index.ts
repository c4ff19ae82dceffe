import type {Feature} from '@/shared/navigation';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    Messages: undefined;
    Inbox: undefined;
    Thread: ({threadId: string} | {driverId: string; kind: 'Dispatch' | 'HR'}) & {draft?: string};
  }
}

declare module '@/shared/outbox/items' {
  interface OutboxPayloads {
    message: {threadId: string; body: string};
  }
}

export const messages: Feature = {};
