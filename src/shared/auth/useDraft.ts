import {useCallback, useState} from 'react';
import {useStore} from 'zustand';
import {useSession} from './contexts';

/** State that is persisted under `name` for the signed-in person, and survives a restart. */
export function useDraft<Draft>(name: string, initial: Draft | (() => Draft)) {
  const {store, saveDraft, clearDraft} = useSession().drafts.getDraftStore<Draft>(name);
  const [emptyDraft] = useState(initial);
  const {value, isLoaded} = useStore(store);

  const setDraft = useCallback(
    (next: Draft | ((draft: Draft) => Draft)) =>
      saveDraft(next instanceof Function ? next(store.getState().value ?? emptyDraft) : next),
    [store, saveDraft, emptyDraft],
  );

  return {draft: value ?? emptyDraft, isLoaded, setDraft, clearDraft};
}
