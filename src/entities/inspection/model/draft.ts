import {useDraft} from '@/shared/auth';
import {useFleetClock, useNow} from '@/shared/lib';
import {isDraftExpired} from './draftExpiry';

/** The stored inspection draft. `isExpired` updates while mounted, so a draft expires overnight. */
export function useStoredInspectionDraft<Answers>() {
  const clock = useFleetClock();
  const now = useNow();
  const state = useDraft<{answers: Answers; savedAt: number} | null>('inspection', null);
  return {...state, isExpired: !!state.draft && isDraftExpired(state.draft.savedAt, now, clock)};
}
