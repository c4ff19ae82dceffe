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
  retryDelayMs?(failures: number): number;
}

export type Outbox = Awaited<ReturnType<typeof openOutbox>>;

/** One person's queue of unsent work. What was stored earlier goes at the first `flush`. */
export async function openOutbox(options: OutboxOptions) {
  const {connectivity, couriers, files, tools, retryDelayMs = backoffMs} = options;
  const shelf = await openShelf(options);
  const busyLanes = new Map<string, Promise<void>>();
  const restingLanes = new Map<string, Timer>();
  const failuresByLane = new Map<string, number>();
  let isClosed = false;

  function courierOf<Kind extends OutboxKind>({kind}: OutboxItem<Kind>): Courier<Kind> {
    const courier = couriers[kind];
    if (!courier) throw new Error(`No feature delivers "${kind}".`);
    return courier;
  }

  function laneOf(item: OutboxItem): string {
    return `${item.kind}/${courierOf(item).laneOf?.(item.payload) ?? item.clientId}`;
  }

  /** Starts the oldest item of each free lane. A parked item holds up nothing. */
  function advance() {
    if (isClosed || !connectivity.isOnline()) return;
    for (const item of shelf.items()) {
      const lane = laneOf(item);
      if (item.parkedReason || busyLanes.has(lane) || restingLanes.has(lane)) continue;
      const attempt = deliverOrPark(item)
        .then(() => void failuresByLane.delete(lane))
        .catch(() => rest(lane))
        .finally(() => {
          busyLanes.delete(lane);
          advance();
        });
      busyLanes.set(lane, attempt);
    }
  }

  /** Fails when the item is worth another try. */
  async function deliverOrPark(item: OutboxItem) {
    const {clientId} = item;
    const isWanted = () => !isClosed && shelf.find(clientId) !== undefined;
    try {
      const uploadedKeys = await uploadPhotos(item, {api: tools().api, files, shelf});
      if (!isWanted()) return;
      const replacements = await courierOf(item).deliver(shelf.find(clientId) ?? item, {
        ...tools(),
        uploadedKeys,
      });
      if (isWanted()) await shelf.remove(clientId, replacements ?? []);
    } catch (error) {
      if (!isWanted()) return;
      shelf.show(clientId, {progress: undefined});
      if (isTemporary(error)) throw error;
      await shelf.change(clientId, {parkedReason: messageOf(error)});
    }
  }

  function rest(lane: string) {
    const failures = (failuresByLane.get(lane) ?? 0) + 1;
    failuresByLane.set(lane, failures);
    const timer = setTimeout(() => {
      restingLanes.delete(lane);
      advance();
    }, retryDelayMs(failures));
    restingLanes.set(lane, timer);
  }

  function endRests() {
    restingLanes.forEach(timer => clearTimeout(timer));
    restingLanes.clear();
  }

  const remove = (clientId: string) => shelf.remove(clientId).then(advance);

  return {
    view: shelf.view,
    describe: (item: OutboxItem) => courierOf(item).describe(item),

    /** Resolves once the work and its photos are safe on the phone. */
    add: (work: NewItem) => shelf.add(work).then(advance),

    /** The server is known to have this item, though its own reply has not come. */
    settle: remove,
    discard: remove,

    async retry(clientId: string) {
      const item = shelf.find(clientId);
      if (!item?.parkedReason) return;
      // The server clears uploads that nothing uses, so the refusal may have been for an old key.
      const photos = item.photos.map(({key, ...photo}) => photo);
      await shelf.change(clientId, {photos, parkedReason: undefined});
      advance();
    },

    /** Tries everything now, and resolves when each lane has emptied or met a failure. */
    async flush() {
      endRests();
      advance();
      while (busyLanes.size > 0) await Promise.all(busyLanes.values());
    },

    close() {
      isClosed = true;
      endRests();
      return shelf.close();
    },
  };
}
