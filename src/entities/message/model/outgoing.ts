import type {Thread} from '@vanside/contract';

/** Identifies a thread without its id, which an offline phone may not have cached. */
export interface ThreadAddress extends Pick<Thread, 'driverId' | 'kind'> {
  /** Display only: titles the thread and its outbox items for staff. */
  driverName?: string;
}

declare module '@/shared/outbox/items' {
  interface OutboxPayloads {
    /** The item takes at most one photo. */
    message: ThreadAddress & {body: string};
  }
}
