import {useEffect, useEffectEvent, useImperativeHandle, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  CommonResolutions,
  getDefaultCameraDevice,
  usePhotoOutput,
  type CameraDevice,
} from 'react-native-vision-camera';
import type {CameraSurfaceProps} from '@/shared/device';

export function CameraSurface({ref, active, torch, onReady, onError}: CameraSurfaceProps) {
  const [camera, setCamera] = useState<CameraDevice>();
  const [running, setRunning] = useState(false);
  const output = usePhotoOutput({
    // The default on iOS is HEIC, which the server cannot read.
    containerFormat: 'jpeg',
    quality: 0.8,
    targetResolution: CommonResolutions.FHD_4_3,
  });

  // useCameraDevice cannot tell a phone with no camera from one that is still looking.
  const reportNoCamera = useEffectEvent(onError);
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      found => (found ? setCamera(found) : reportNoCamera()),
      () => reportNoCamera(),
    );
  }, []);

  useImperativeHandle(ref, () => ({
    async capture() {
      const {filePath} = await output.capturePhotoToFile({flashMode: 'off'}, {});
      return {uri: `file://${filePath}`, name: 'photo.jpg', type: 'image/jpeg'};
    },
  }));

  if (!camera) return null;

  // Setting the torch, even to off, is an error on a camera that has none or is not running.
  const canSetTorch = active && running && camera.hasTorch;
  const torchMode = torch ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={camera}
      outputs={[output]}
      isActive={active}
      torchMode={canSetTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => {
        setRunning(true);
        onReady({hasTorch: camera.hasTorch});
      }}
      onStopped={() => setRunning(false)}
      onError={() => onError()}
    />
  );
}
