import {useRef, useState, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import type {CameraHandle, LocalFile} from '@/shared/device';

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Takes a shot and holds it for a second look, before it is used or retaken. */
export function useCamera(onPhoto: (photo: LocalFile) => unknown) {
  const handle = useRef<CameraHandle>(null);
  const [lens, setLens] = useState<{hasTorch: boolean}>();
  const [isBroken, setIsBroken] = useState(false);
  const [torch, setTorch] = useState(false);
  const [isShooting, setIsShooting] = useState(false);
  const [shot, setShot] = useState<LocalFile>();
  const [problem, setProblem] = useState<string>();
  const isInFront = useSyncExternalStore(
    onAppStateChange,
    () => AppState.currentState !== 'background',
  );

  return {
    surface: {
      ref: handle,
      active: isInFront,
      torch: torch && !shot,
      onReady: setLens,
      onError: () => setIsBroken(true),
    },
    isBroken,
    hasTorch: !!lens?.hasTorch,
    canShoot: !!lens && !isShooting,
    torch,
    shot,
    problem,
    toggleTorch: () => setTorch(!torch),
    retake: () => setShot(undefined),

    restart() {
      setLens(undefined);
      setIsBroken(false);
    },

    async shoot() {
      setProblem(undefined);
      setIsShooting(true);
      try {
        setShot(await handle.current?.capture());
      } catch {
        setProblem("That photo didn't come out. Try again.");
      }
      setIsShooting(false);
    },

    async accept() {
      try {
        if (shot) await onPhoto(shot);
      } catch {
        setProblem("We couldn't save that photo. Free some space on your phone and try again.");
      }
    },
  };
}
