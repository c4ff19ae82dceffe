import {useEffect, useState} from 'react';

const DOUBLE_TAP_MS = 300;

/** Locks a control for the length of a double tap, and until the promise of its action settles. */
export function useSinglePress(onPress: () => unknown) {
  const [justPressed, setJustPressed] = useState(false);
  const [working, setWorking] = useState(false);

  useEffect(() => {
    if (!justPressed) return;
    const timer = setTimeout(() => setJustPressed(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [justPressed]);

  function press() {
    setJustPressed(true);
    const outcome = onPress();
    if (outcome instanceof Promise) {
      setWorking(true);
      void outcome.finally(() => setWorking(false));
    }
  }

  return {press, working, locked: justPressed || working};
}
