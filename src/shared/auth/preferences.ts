import {createContext, use} from 'react';
import {createStore, useStore} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import type {KeyValueStorage} from '@/shared/device';

export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  textScale: 1 | 1.15 | 1.3;
}

/** They belong to the phone, so the sign-in screen follows them too. */
export const createPreferences = (storage: KeyValueStorage) =>
  createStore<Preferences>()(
    persist((): Preferences => ({appearance: 'system', textScale: 1}), {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => storage),
    }),
  );

export const PreferencesContext = createContext<ReturnType<typeof createPreferences> | null>(null);

export function usePreferences() {
  const store = use(PreferencesContext);
  if (!store) throw new Error('This must be mounted inside the app.');
  return {
    ...useStore(store),
    choose: (change: Partial<Preferences>) => void store.setState(change),
  };
}
