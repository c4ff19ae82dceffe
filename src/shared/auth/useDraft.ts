import {useEffect, useMemo, useState} from 'react';
import {createStore, useStore} from 'zustand';
import type {KeyValueStorage} from '@/shared/device';
import {storedValues} from '@/shared/lib/storage';
import {useSession} from './contexts';

const getDraftKey = (name: string) => `drafts/${name}`;

/** Reads the draft that `useDraft` stored under `name`, without subscribing to it. */
export const readDraft = <Draft>(storage: KeyValueStorage, name: string, format = 1) =>
  storedValues<Draft>(storage, format).read(getDraftKey(name));

function createDraft<Draft>(storage: KeyValueStorage, name: string, blank: Draft, format: number) {
  const drafts = storedValues<Draft>(storage, format);
  const key = getDraftKey(name);
  const store = createStore(() => ({draft: blank, isLoaded: false}));

  return {
    store,
    async load() {
      const stored = await drafts.read(key).catch(() => undefined);
      // A value set during the read is newer than the stored one.
      if (!store.getState().isLoaded) store.setState({draft: stored ?? blank, isLoaded: true});
    },
    setDraft(next: Draft | ((draft: Draft) => Draft)) {
      const draft = next instanceof Function ? next(store.getState().draft) : next;
      store.setState({draft, isLoaded: true});
      drafts.write(key, draft).catch(() => {});
    },
    clearDraft() {
      store.setState({draft: blank, isLoaded: true});
      drafts.remove(key).catch(() => {});
    },
  };
}

/** State that outlives the screen and the app, for this person alone. */
export function useDraft<Draft>(name: string, initial: Draft | (() => Draft), format = 1) {
  const {storage} = useSession();
  const [blank] = useState(initial);
  const {store, load, setDraft, clearDraft} = useMemo(
    () => createDraft(storage, name, blank, format),
    [storage, name, blank, format],
  );
  useEffect(() => void load(), [load]);
  return {...useStore(store), setDraft, clearDraft};
}
