import {createStore} from 'zustand/vanilla';
import type {KeyValueStorage} from '@/shared/device';
import {storedValues} from './storage';

const STORAGE_FORMAT = 1;

type DraftStore<Draft> = ReturnType<typeof createDraftStore<Draft>>;

/** Storage errors are ignored: the draft then lasts only as long as the session. */
function createDraftStore<Draft>(storage: KeyValueStorage, key: string) {
  const storedDrafts = storedValues<Draft>(storage, STORAGE_FORMAT);
  const store = createStore<{value?: Draft; isLoaded: boolean}>(() => ({isLoaded: false}));

  async function loadDraft() {
    const value = await storedDrafts.read(key).catch(() => undefined);
    // A value set during the read is newer than the stored one.
    if (!store.getState().isLoaded) store.setState({value, isLoaded: true});
  }

  function saveDraft(value: Draft) {
    store.setState({value, isLoaded: true});
    storedDrafts.write(key, value).catch(() => {});
  }

  function clearDraft() {
    store.setState({value: undefined, isLoaded: true});
    storedDrafts.remove(key).catch(() => {});
  }

  void loadDraft();
  return {store, saveDraft, clearDraft};
}

/** Holds one store for each draft name, so that two mounted screens never hold different copies. */
export function createDraftRegistry(storage: KeyValueStorage) {
  const storesByName = new Map<string, unknown>();

  return {
    getDraftStore<Draft>(name: string) {
      if (!storesByName.has(name)) {
        storesByName.set(name, createDraftStore(storage, `drafts/${name}`));
      }
      return storesByName.get(name) as DraftStore<Draft>;
    },
  };
}
