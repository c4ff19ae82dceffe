import {useRef, useState} from 'react';
import type {CameraHandle, LocalFile} from '@/shared/device';
import {useIsForeground} from '@/shared/lib/useIsForeground';

/** Captures a photo and keeps it for review until it is accepted or retaken. */
export function useCamera(onPhoto: (photo: LocalFile) => unknown) {
  const handle = useRef<CameraHandle>(null);
  const [capabilities, setCapabilities] = useState<{hasTorch: boolean}>();
  const [hasFailed, setHasFailed] = useState(false);
  const [torch, setTorch] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [photo, setPhoto] = useState<LocalFile>();
  const [error, setError] = useState<string>();
  const isForeground = useIsForeground();

  return {
    surface: {
      ref: handle,
      active: isForeground,
      torch: torch && !photo,
      onReady: setCapabilities,
      onError: () => setHasFailed(true),
    },
    hasFailed,
    hasTorch: !!capabilities?.hasTorch,
    canCapture: !!capabilities && !isCapturing,
    torch,
    photo,
    error,
    toggleTorch: () => setTorch(!torch),
    retake: () => setPhoto(undefined),

    restart() {
      setCapabilities(undefined);
      setHasFailed(false);
    },

    async capturePhoto() {
      setError(undefined);
      setIsCapturing(true);
      try {
        setPhoto(await handle.current?.capture());
      } catch {
        setError("That photo didn't come out. Try again.");
      }
      setIsCapturing(false);
    },

    async acceptPhoto() {
      try {
        if (photo) await onPhoto(photo);
      } catch {
        setError("We couldn't save that photo. Free some space on your phone and try again.");
      }
    },
  };
}
