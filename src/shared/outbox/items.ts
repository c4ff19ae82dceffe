import type {QueryClient} from '@tanstack/react-query';
import type {Me} from '@vanside/contract';
import type {Api} from '@/shared/api/client';
import type {LocalFile} from '@/shared/device';
import type {KeptFile} from '@/shared/lib/personalFiles';
import type {Live} from '@/shared/live/live';

/** The payload of each kind of work, as plain JSON. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- features augment it
export interface OutboxPayloads {}

export type OutboxKind = keyof OutboxPayloads;

/** Work to queue. The outbox takes over its photos, and removes them once they are sent. */
export type NewItem<Kind extends OutboxKind = OutboxKind> = {
  [K in Kind]: {
    kind: K;
    payload: OutboxPayloads[K];
    photos?: readonly (LocalFile | KeptFile)[];
    /** Made up when absent. Queueing an id that is already waiting changes nothing. */
    clientId?: string;
  };
}[Kind];

export interface OutboxItem<Kind extends OutboxKind = OutboxKind> {
  clientId: string;
  kind: Kind;
  payload: OutboxPayloads[Kind];
  /** Each has its media key once it is uploaded. */
  photos: (KeptFile & {key?: string})[];
  /** Gives the order of sending, which the phone's clock could not be trusted with. */
  sequence: number;
  /** By the server's clock, as well as the phone knew it. */
  queuedAt: string;
  /** Why it was refused. A parked item waits for Retry or Discard. */
  parkedReason?: string;
  /** From 0 to 1 while its photos are going up. */
  progress?: number;
}

export interface DeliveryTools {
  api: Api;
  live: Live;
  queryClient: QueryClient;
  me: Me;
}

/** What a feature supplies for each kind of work that it queues. */
export interface Courier<Kind extends OutboxKind> {
  /** For the list of unsent work. */
  describe(item: OutboxItem<Kind>): {title: string; summary: string};
  /** Items of one lane go one at a time, in order. With no lane, an item waits for nothing. */
  laneOf?(payload: OutboxPayloads[Kind]): string;
  /**
   * Sends the item, whose photos are already uploaded, and puts the result in the cache. It may
   * run more than once for an item. A temporary `ApiError` is retried and any other parks the
   * item. Items that it answers with take this one's place, and may reuse its photos.
   */
  deliver(
    item: OutboxItem<Kind>,
    tools: DeliveryTools & {uploadedKeys: string[]},
  ): Promise<NewItem[] | void>;
}

export type Couriers = {[Kind in OutboxKind]?: Courier<Kind>};
