import {HOUR_MS} from '@vanside/contract';
import {useEffect, useEffectEvent, useState} from 'react';
import type {QueuedInspection} from '@/entities/inspection';
import {useDraft, useSession} from '@/shared/auth';
import {useFleetClock, type KeptFile} from '@/shared/lib';
import {checklistOf} from './courier';
import type {Answers} from './form';

// An item that passed on another shift says nothing of the van today.
const DRAFT_LIFE_MS = 12 * HOUR_MS;

export type InspectionDraft = ReturnType<typeof useInspectionDraft>;

/** The inspection in progress, which survives the app being killed. */
export function useInspectionDraft() {
  const {files, outbox} = useSession();
  const clock = useFleetClock();
  const [openedAt] = useState(clock.now);
  const {draft, setDraft, clearDraft, isLoaded} = useDraft<{
    answers: Answers;
    savedAt: number;
  } | null>('inspection', null);

  const save = (answers: Answers) => setDraft({answers, savedAt: clock.now()});

  /** Takes the draft's photos with it, but for those that the outbox has taken over. */
  function clear() {
    const queued = outbox.view.getState().items.flatMap(item => item.photos);
    const unused = (draft?.answers.items ?? [])
      .flatMap(entry => entry.photos)
      .filter(photo => !queued.some(({storedName}) => storedName === photo.storedName));
    clearDraft();
    void Promise.allSettled(unused.map(files.remove));
  }

  async function copiesOf(photos: KeptFile[]) {
    const opened = await Promise.all(photos.map(files.open));
    return Promise.all(opened.filter(file => file !== null).map(files.keep));
  }

  /** Turns a report that the server refused back into a draft, to be put right. */
  async function takeBack(refused: QueuedInspection) {
    const {vanId, odometer} = refused.payload;
    const items = await Promise.all(
      checklistOf(refused).map(async entry => ({...entry, photos: await copiesOf(entry.photos)})),
    );
    save({vanId, odometer, items});
    await outbox.discard(refused.clientId);
  }

  const isStale = !!draft && openedAt - draft.savedAt > DRAFT_LIFE_MS;
  const clearStale = useEffectEvent(clear);
  useEffect(() => {
    if (isStale) clearStale();
  }, [isStale]);

  return {isReady: isLoaded && !isStale, answers: draft?.answers, save, clear, takeBack};
}
