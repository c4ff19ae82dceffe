import type {PushMessage} from '@vanside/contract';

// A sender rejects when the message may be worth sending again.

export interface SmsSender {
  send(phone: string, text: string): Promise<void>;
}

export interface PushSender {
  send(token: string, message: PushMessage): Promise<'sent' | 'dead-token'>;
}
