import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import {useSession} from '@/shared/auth/contexts';

/** The fleet's clock. The caller is drawn again at the fleet's midnight. */
export const useFleetClock = () => useStore(useSession().profile.store, state => state.clock);

/** The fleet's calendar date. */
export const useToday = () => useStore(useSession().profile.store, state => state.clock.today);

/** The present instant by the server's clock, in milliseconds, read again every so often. */
export function useNow(everyMs = 15_000): number {
  const {store} = useSession().profile;
  const [phoneNow, setPhoneNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setPhoneNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return phoneNow + useStore(store, state => state.skewMs);
}
