import type {Thread} from '@vanside/contract';

/** Names a thread without its id, which a phone that is offline may never have learned. */
export type ThreadAddress = Pick<Thread, 'driverId' | 'kind'>;

declare module '@/shared/outbox/items' {
  interface OutboxPayloads {
    /** Takes at most one photo. Staff add the driver's name, for the list of unsent work. */
    message: ThreadAddress & {body: string; driverName?: string};
  }
}
