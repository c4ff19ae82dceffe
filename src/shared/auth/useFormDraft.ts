import {useEffect, useEffectEvent} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {shallow} from 'zustand/shallow';
import {newId} from '@/shared/lib/ids';
import {useDraft} from './useDraft';

interface FormDraft<Values> {
  values?: Values;
  clientId: string;
}

/**
 * Persists the values of a flat form under `draftName`. The returned `clientId` is an idempotency
 * key that changes only when the values do: a retry is deduplicated, and an edited form is not.
 */
export function useFormDraft<Values extends FieldValues>(
  {reset, subscribe}: Pick<UseFormReturn<Values>, 'reset' | 'subscribe'>,
  draftName: string,
) {
  const {draft, setDraft, clearDraft, isLoaded} = useDraft<FormDraft<Values>>(draftName, () => ({
    clientId: newId(),
  }));

  const restoreValues = useEffectEvent(() => {
    if (draft.values) reset(draft.values);
  });

  useEffect(() => {
    if (!isLoaded) return;
    restoreValues();
    return subscribe({
      formState: {values: true},
      callback: ({values}) =>
        setDraft(stored =>
          shallow(stored.values, values) ? stored : {values: {...values}, clientId: newId()},
        ),
    });
  }, [isLoaded, subscribe, setDraft]);

  return {clientId: draft.clientId, clearDraft};
}
