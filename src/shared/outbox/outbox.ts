import {isTemporary, messageOf} from '@/shared/api/ApiError';
import type {Connectivity} from '@/shared/device';
import {backoffMs, type Timer} from '@/shared/lib/backoff';
import type {Courier, Couriers, DeliveryTools, NewItem, OutboxItem, OutboxKind} from './items';
import {openShelf, type ShelfOptions} from './shelf';
import {uploadPhotos} from './uploadPhotos';

interface OutboxOptions extends ShelfOptions {
  connectivity: Connectivity;
  couriers: Couriers;
  tools(): DeliveryTools;
  retryDelayMs?(failureCount: number): number;
}

/** One person's queue of unsent work. What was stored earlier goes at the first `flush`. */
export async function openOutbox(options: OutboxOptions) {
  const {connectivity, couriers, files, tools, retryDelayMs = backoffMs} = options;
  const shelf = await openShelf(options);
  const activeAttempts = new Map<string, Promise<void>>();
  const retryTimers = new Map<string, Timer>();
  const failureCounts = new Map<string, number>();
  let isClosed = false;

  function getSender<Kind extends OutboxKind>({kind}: OutboxItem<Kind>): Courier<Kind> {
    const sender = couriers[kind];
    if (!sender) throw new Error(`options.couriers has no entry for kind "${kind}".`);
    return sender;
  }

  function getQueueKey(item: OutboxItem): string {
    return `${item.kind}/${getSender(item).laneOf?.(item.payload) ?? item.clientId}`;
  }

  /** Sends the oldest item of each idle queue. Parked items are skipped. */
  function sendPendingItems() {
    if (isClosed || !connectivity.isOnline()) return;
    for (const item of shelf.items()) {
      const queueKey = getQueueKey(item);
      if (item.parkedReason || activeAttempts.has(queueKey) || retryTimers.has(queueKey)) continue;
      const attempt = deliverOrPark(item)
        .then(() => void failureCounts.delete(queueKey))
        .catch(() => scheduleRetry(queueKey))
        .finally(() => {
          activeAttempts.delete(queueKey);
          sendPendingItems();
        });
      activeAttempts.set(queueKey, attempt);
    }
  }

  /** Rejects on a temporary error, and parks the item on any other. */
  async function deliverOrPark(item: OutboxItem) {
    const {clientId} = item;
    const isStillQueued = () => !isClosed && shelf.find(clientId) !== undefined;
    try {
      const uploadedKeys = await uploadPhotos(item, {api: tools().api, files, shelf});
      if (!isStillQueued()) return;
      const replacements = await getSender(item).deliver(shelf.find(clientId) ?? item, {
        ...tools(),
        uploadedKeys,
      });
      if (isStillQueued()) await shelf.remove(clientId, replacements ?? []);
    } catch (error) {
      if (!isStillQueued()) return;
      shelf.show(clientId, {progress: undefined});
      if (isTemporary(error)) throw error;
      await shelf.change(clientId, {parkedReason: messageOf(error)});
    }
  }

  function scheduleRetry(queueKey: string) {
    const failureCount = (failureCounts.get(queueKey) ?? 0) + 1;
    failureCounts.set(queueKey, failureCount);
    const timer = setTimeout(() => {
      retryTimers.delete(queueKey);
      sendPendingItems();
    }, retryDelayMs(failureCount));
    retryTimers.set(queueKey, timer);
  }

  function cancelRetryTimers() {
    retryTimers.forEach(timer => clearTimeout(timer));
    retryTimers.clear();
  }

  return {
    view: shelf.view,
    describe: (item: OutboxItem) => getSender(item).describe(item),

    /** Resolves once `item` and its photos are persisted. */
    add: (item: NewItem) => shelf.add(item).then(sendPendingItems),

    discard: (clientId: string) => shelf.remove(clientId).then(sendPendingItems),

    async retry(clientId: string) {
      const item = shelf.find(clientId);
      if (!item?.parkedReason) return;
      // The server clears uploads that nothing uses, so the refusal may have been for an old key.
      const photos = item.photos.map(({key, ...photo}) => photo);
      await shelf.change(clientId, {photos, parkedReason: undefined});
      sendPendingItems();
    },

    /** Skips the retry delays, and resolves when each queue is empty or has failed. */
    async flush() {
      cancelRetryTimers();
      sendPendingItems();
      while (activeAttempts.size > 0) await Promise.all(activeAttempts.values());
    },

    close() {
      isClosed = true;
      cancelRetryTimers();
      return shelf.close();
    },
  };
}
