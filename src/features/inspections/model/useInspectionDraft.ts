import {useEffect, useEffectEvent} from 'react';
import {useStoredInspectionDraft, type QueuedInspection} from '@/entities/inspection';
import {useSession} from '@/shared/auth';
import {useFleetClock, type KeptFile} from '@/shared/lib';
import type {Answers} from './form';
import {getQueuedChecklist} from './queuedChecklist';

export type InspectionDraft = ReturnType<typeof useInspectionDraft>;

/** The inspection in progress, which survives the app being killed. */
export function useInspectionDraft() {
  const {files, outbox} = useSession();
  const clock = useFleetClock();
  const {draft, setDraft, clearDraft, isLoaded, isExpired} = useStoredInspectionDraft<Answers>();

  const save = (answers: Answers) => setDraft({answers, savedAt: clock.now()});

  /** Removes the draft and its photo files, except the files that an outbox item references. */
  function clear() {
    const queued = outbox.view.getState().items.flatMap(item => item.photos);
    const unused = (draft?.answers.items ?? [])
      .flatMap(entry => entry.photos)
      .filter(photo => !queued.some(({storedName}) => storedName === photo.storedName));
    clearDraft();
    void Promise.allSettled(unused.map(files.remove));
  }

  async function copyPhotos(photos: KeptFile[]) {
    const opened = await Promise.all(photos.map(files.open));
    return Promise.all(opened.filter(file => file !== null).map(files.keep));
  }

  /** Moves an inspection that the server rejected from the outbox back into the draft. */
  async function restoreFromOutbox(rejected: QueuedInspection) {
    const {vanId, odometer} = rejected.payload;
    const items = await Promise.all(
      getQueuedChecklist(rejected).map(async entry => ({
        ...entry,
        photos: await copyPhotos(entry.photos),
      })),
    );
    save({vanId, odometer, items});
    await outbox.discard(rejected.clientId);
  }

  const clearExpiredDraft = useEffectEvent(clear);
  useEffect(() => {
    if (isExpired) clearExpiredDraft();
  }, [isExpired]);

  return {isReady: isLoaded && !isExpired, answers: draft?.answers, save, clear, restoreFromOutbox};
}
