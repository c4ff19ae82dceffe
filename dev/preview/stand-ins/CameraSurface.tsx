import {useEffect, useImperativeHandle, useRef} from 'react';
import type {CameraSurfaceProps} from '@/shared/device';
import sceneUrl from './camera-scene.svg';
import {fillParent} from './surface-style';

/** The webcam, over a drawn scene that shows, and is photographed, when there is none. */
export function CameraSurface({ref, active, torch, onReady, onError}: CameraSurfaceProps) {
  const scene = useRef<HTMLImageElement>(null);
  const webcam = useRef<HTMLVideoElement>(null);
  const filter = torch ? 'brightness(1.2)' : 'none';

  useEffect(() => {
    if (!active) return;
    const opening = navigator.mediaDevices
      .getUserMedia({video: {facingMode: 'environment'}})
      .catch(() => null);
    void opening.then(stream => {
      if (webcam.current) webcam.current.srcObject = stream;
    });
    return () => void opening.then(stream => stream?.getTracks().forEach(track => track.stop()));
  }, [active]);

  useImperativeHandle(ref, () => ({
    async capture() {
      const source = webcam.current?.videoWidth ? webcam.current : scene.current;
      if (!source) throw new Error('The camera is closed.');
      const frame = await createImageBitmap(source);
      const canvas = document.createElement('canvas');
      canvas.width = frame.width;
      canvas.height = frame.height;
      canvas.getContext('2d')?.drawImage(frame, 0, 0);
      return {uri: canvas.toDataURL('image/jpeg', 0.8), name: 'photo.jpg', type: 'image/jpeg'};
    },
  }));

  const style = {...fillParent, objectFit: 'cover', filter} as const;
  return (
    <>
      <img
        ref={scene}
        src={sceneUrl}
        alt=""
        style={style}
        onLoad={() => onReady({hasTorch: true})}
        onError={() => onError()}
      />
      <video ref={webcam} style={style} autoPlay muted playsInline aria-hidden />
    </>
  );
}
