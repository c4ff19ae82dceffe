import {useState, type RefObject} from 'react';
import type {VideoHandle, VideoSurfaceProps} from '@/shared/device';
import {useIsForeground} from '@/shared/lib/useIsForeground';
import {useIsShown} from '@/shared/navigation';
import {useClipSource, type ClipSourceOptions} from './useClipSource';

export type ClipPlayerState = ReturnType<typeof useClipPlayer>;

export function useClipPlayer(
  surfaceRef: RefObject<VideoHandle | null>,
  options: ClipSourceOptions,
) {
  const source = useClipSource(options);
  const [positionSeconds, setPositionSeconds] = useState(0);
  const [durationSeconds, setDurationSeconds] = useState(0);
  const [playback, setPlayback] = useState<'paused' | 'playing' | 'ended'>('paused');
  const [isScrubbing, setIsScrubbing] = useState(false);
  const [isHalfSpeed, setIsHalfSpeed] = useState(false);
  const isShown = useIsShown();
  const isForeground = useIsForeground();

  if (playback === 'playing' && !(isShown && isForeground)) setPlayback('paused');
  const isAdvancing = playback === 'playing' && source.status === 'ready' && !isScrubbing;

  function seekToPosition(seconds: number) {
    const clampedSeconds = Math.min(Math.max(seconds, 0), durationSeconds);
    setPositionSeconds(clampedSeconds);
    surfaceRef.current?.seek(clampedSeconds);
    if (playback === 'ended') setPlayback('paused');
  }

  function playFromPosition(seconds: number) {
    seekToPosition(seconds);
    setPlayback('playing');
  }

  function togglePlayback() {
    const isAtEnd =
      playback === 'ended' || (durationSeconds > 0 && positionSeconds >= durationSeconds);
    if (playback === 'playing') setPlayback('paused');
    else if (isAtEnd) playFromPosition(0);
    else setPlayback('playing');
  }

  const surfaceProps: Omit<VideoSurfaceProps, 'ref'> = {
    uri: source.url,
    paused: !isAdvancing,
    rate: isHalfSpeed ? 0.5 : 1,
    onLoad(seconds) {
      setDurationSeconds(seconds);
      // A renewed URL loads at zero; restore the position that the expired one had reached.
      if (positionSeconds > 0) surfaceRef.current?.seek(positionSeconds);
      source.handleLoad();
    },
    onProgress(seconds) {
      if (isAdvancing) setPositionSeconds(seconds);
    },
    onBuffering: source.setIsBuffering,
    onEnd() {
      setPositionSeconds(durationSeconds);
      source.setIsBuffering(false);
      setPlayback('ended');
    },
    onError: source.handleError,
  };

  return {
    surfaceProps,
    playback,
    positionSeconds,
    durationSeconds,
    isHalfSpeed,
    isLoading: source.status === 'loading' || source.isStalled,
    hasFailed: source.status === 'failed',
    seekToPosition,
    playFromPosition,
    togglePlayback,
    setIsScrubbing,
    toggleHalfSpeed: () => setIsHalfSpeed(!isHalfSpeed),
    reloadClip: source.renewUrl,
  };
}
