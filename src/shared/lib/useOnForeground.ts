import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';

/** Calls the listener each time the app comes back to the front. */
export function useOnForeground(listener: () => void): void {
  const onForeground = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') onForeground();
    });
    return () => subscription.remove();
  }, []);
}
