import type {QueuedInspection} from '@/entities/inspection';

/** Returns `payload.items` with each item's `photoNames` resolved to its queued photos. */
export function getQueuedChecklist({payload, photos}: QueuedInspection) {
  return payload.items.map(({photoNames, ...entry}) => ({
    ...entry,
    photos: photos.filter(photo => photoNames.includes(photo.storedName)),
  }));
}
