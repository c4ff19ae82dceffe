import {useRef} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '@/components/ui/button';
import {Text} from '@/components/ui/text';
import {useDevice} from '@/shared/device';
import {useClipPlayer} from '../../model/useClipPlayer';
import type {ClipSourceOptions} from '../../model/useClipSource';
import {ControlBar, type ControlBarProps} from './ControlBar';
import {PlaybackOverlay} from './PlaybackOverlay';

function PlaybackError({onRetry}: {onRetry: () => unknown}) {
  return (
    <View role="alert" className="flex-1 items-center justify-center gap-2 bg-black px-5">
      <Text variant="small" tone="onBrand" className="text-center">
        We couldn't play this video. Check your signal.
      </Text>
      <Button
        variant="outline"
        tone="onBrand"
        size="medium"
        className="px-6"
        label="Try again"
        onPress={onRetry}
      />
    </View>
  );
}

type ClipPlayerProps = {source: ClipSourceOptions} & Omit<ControlBarProps, 'player'>;

/** In full screen it covers its parent, so the surface stays mounted and keeps its buffer. */
export function ClipPlayer({source, ...controls}: ClipPlayerProps) {
  const {VideoSurface} = useDevice();
  const {top, right, bottom, left} = useSafeAreaInsets();
  const surfaceRef = useRef(null);
  const player = useClipPlayer(surfaceRef, source);
  const safeAreaPadding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };

  return (
    <View
      role="group"
      aria-label="Video"
      className="bg-black"
      style={controls.isFullScreen ? [styles.fullScreen, safeAreaPadding] : styles.inline}>
      {controls.isFullScreen && <StatusBar hidden />}
      <View className="flex-1">
        {/* A native player does not recover from an error, so each URL mounts a new one. */}
        <VideoSurface key={player.surfaceProps.uri} ref={surfaceRef} {...player.surfaceProps} />
        {player.hasFailed ? (
          <PlaybackError onRetry={player.reloadClip} />
        ) : (
          <PlaybackOverlay player={player} eventSeconds={controls.eventSeconds} />
        )}
        <ControlBar player={player} {...controls} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inline: {width: '100%', aspectRatio: 16 / 9},
  fullScreen: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, zIndex: 1},
});
