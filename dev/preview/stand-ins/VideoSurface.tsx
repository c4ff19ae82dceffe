import {useEffect, useImperativeHandle, useRef} from 'react';
import type {VideoSurfaceProps} from '@/shared/device';
import {fillParent} from './surface-style';

export function VideoSurface({ref, uri, paused, rate, ...events}: VideoSurfaceProps) {
  const video = useRef<HTMLVideoElement>(null);

  useImperativeHandle(ref, () => ({
    seek(seconds) {
      if (video.current) video.current.currentTime = seconds;
    },
  }));

  useEffect(() => {
    if (!video.current) return;
    video.current.playbackRate = rate;
    if (paused) video.current.pause();
    // A pause interrupts play() with a rejection. Real failures come through onError.
    else video.current.play().catch(() => {});
  }, [paused, rate, uri]);

  return (
    <video
      ref={video}
      src={uri}
      style={{...fillParent, objectFit: 'contain'}}
      playsInline
      aria-hidden
      onLoadedMetadata={({currentTarget}) => events.onLoad(currentTarget.duration)}
      onTimeUpdate={({currentTarget}) => events.onProgress(currentTarget.currentTime)}
      onWaiting={() => events.onBuffering(true)}
      onCanPlay={() => events.onBuffering(false)}
      onEnded={() => events.onEnd()}
      onError={() => events.onError()}
    />
  );
}
