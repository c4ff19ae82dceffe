import {useEffect, useMemo, useState} from 'react';
import {createStore, useStore} from 'zustand';
import type {KeyValueStorage} from '@/shared/device';
import {storedValues} from '@/shared/lib/storage';
import {useSession} from './contexts';

function createDraft<Draft>(storage: KeyValueStorage, name: string, blank: Draft, format: number) {
  const drafts = storedValues<Draft>(storage, format);
  const key = `drafts/${name}`;
  const store = createStore(() => ({draft: blank, isLoaded: false}));

  return {
    store,
    async load() {
      const stored = await drafts.read(key).catch(() => undefined);
      // Whatever was typed in the meantime is newer.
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
