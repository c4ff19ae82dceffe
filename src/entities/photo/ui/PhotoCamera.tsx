import CameraOff from 'lucide-react-native/icons/camera-off';
import {useEffect, useEffectEvent} from 'react';
import type {LocalFile} from '@/shared/device';
import {usePermission} from '@/shared/lib';
import {EmptyState} from '@/shared/ui/EmptyState';
import {FullScreen} from './FullScreen';
import {Viewfinder} from './Viewfinder';

interface PhotoCameraProps {
  title: string;
  /** Why the camera is needed, for someone who has not allowed it. */
  reason: string;
  /** Gets a temporary file. The camera closes once this succeeds, and says so if it fails. */
  onPhoto: (photo: LocalFile) => unknown;
  onClose: () => void;
}

/** Covers the app for as long as it is mounted. */
export function PhotoCamera({title, reason, onPhoto, onClose}: PhotoCameraProps) {
  const {state, request, openSettings} = usePermission('camera');
  const ask = useEffectEvent(request);
  useEffect(() => {
    if (state === 'askable') void ask();
  }, [state]);

  async function handOver(photo: LocalFile) {
    await onPhoto(photo);
    onClose();
  }

  return (
    <FullScreen title={title} onClose={onClose}>
      {state === 'granted' && <Viewfinder onPhoto={handOver} />}
      {state === 'askable' && (
        <EmptyState
          icon={CameraOff}
          title="Allow the camera"
          message={reason}
          action={{label: 'Allow camera', onPress: request}}
        />
      )}
      {state === 'denied' && (
        <EmptyState
          icon={CameraOff}
          tone="caution"
          title="The camera is turned off for Vanside"
          message={`${reason} Allow the camera in your phone's settings, then come back.`}
          action={{label: 'Open settings', onPress: openSettings}}
        />
      )}
    </FullScreen>
  );
}
