import {useStore} from 'zustand';
import {useSession} from '@/shared/auth/contexts';
import {usePhoneTime} from './usePhoneTime';

/** The fleet's clock. The caller is drawn again at the fleet's midnight. */
export const useFleetClock = () => useStore(useSession().profile.store, state => state.clock);

/** The fleet's calendar date. */
export const useToday = () => useStore(useSession().profile.store, state => state.clock.today);

/** The present instant by the server's clock, in milliseconds, read again every so often. */
export function useNow(everyMs = 15_000): number {
  return usePhoneTime(everyMs) + useStore(useSession().profile.store, state => state.skewMs);
}
