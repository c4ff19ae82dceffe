import {useEffect, useState} from 'react';

/** The phone's own clock, read again every so often. Good for a countdown; dates need `useNow`. */
export function usePhoneTime(everyMs: number): number {
  const [time, setTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setTime(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return time;
}
