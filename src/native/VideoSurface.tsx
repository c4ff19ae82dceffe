import {useImperativeHandle, useMemo, useRef} from 'react';
import {StyleSheet} from 'react-native';
import Video, {type VideoRef} from 'react-native-video';
import type {VideoSurfaceProps} from '@/shared/device';

export function VideoSurface({ref, uri, paused, rate, ...events}: VideoSurfaceProps) {
  const player = useRef<VideoRef>(null);
  const source = useMemo(() => ({uri}), [uri]);

  useImperativeHandle(ref, () => ({seek: seconds => player.current?.seek(seconds)}));

  return (
    <Video
      ref={player}
      style={StyleSheet.absoluteFill}
      source={source}
      paused={paused}
      rate={rate}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onLoad={({duration}) => events.onLoad(duration)}
      onProgress={({currentTime}) => events.onProgress(currentTime)}
      onBuffer={({isBuffering}) => events.onBuffering(isBuffering)}
      onEnd={() => events.onEnd()}
      onError={() => events.onError()}
    />
  );
}
