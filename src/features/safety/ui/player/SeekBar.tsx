import {useState} from 'react';
import {View, type AccessibilityActionEvent} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {formatClipTime} from '../../model/formatting';
import type {ClipPlayerState} from '../../model/useClipPlayer';

const STEP_SECONDS = 1;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface SeekBarProps {
  player: ClipPlayerState;
  eventSeconds: number | null;
}

export function SeekBar({player, eventSeconds}: SeekBarProps) {
  const {positionSeconds, durationSeconds, seekToPosition, setIsScrubbing} = player;
  const [trackWidth, setTrackWidth] = useState(0);
  const hasMarker = eventSeconds !== null && eventSeconds < durationSeconds;
  const markerText = hasMarker ? `, event at ${formatClipTime(eventSeconds)}` : '';

  const getPercentage = (seconds: number) =>
    `${durationSeconds > 0 ? (100 * seconds) / durationSeconds : 0}%` as const;
  const seekToTouch = ({x}: {x: number}) => seekToPosition((x / trackWidth) * durationSeconds);

  function handleAccessibilityAction({nativeEvent}: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    seekToPosition(positionSeconds + direction * STEP_SECONDS);
  }

  const scrubGesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(durationSeconds > 0 && trackWidth > 0)
    .minDistance(0)
    .onBegin(touch => {
      setIsScrubbing(true);
      seekToTouch(touch);
    })
    .onUpdate(touch => seekToTouch(touch))
    .onFinalize(() => setIsScrubbing(false));

  return (
    <GestureDetector gesture={scrubGesture}>
      <View
        accessible
        collapsable={false}
        // role="slider" maps to no iOS trait, so VoiceOver could not adjust it.
        accessibilityRole="adjustable"
        aria-label="Position in the video"
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationSeconds)}
        aria-valuenow={Math.floor(positionSeconds)}
        aria-valuetext={`${formatClipTime(positionSeconds)} of ${formatClipTime(durationSeconds)}${markerText}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({nativeEvent}) => setTrackWidth(nativeEvent.layout.width)}
        className="mx-3.5 h-12 flex-1 justify-center">
        <View className="h-1 overflow-hidden rounded-full bg-white/40">
          <View className="h-1 bg-white" style={{width: getPercentage(positionSeconds)}} />
        </View>
        {hasMarker && (
          <View
            className="absolute -ml-1.5 h-3 w-3 rounded-full bg-highlight"
            style={{left: getPercentage(eventSeconds)}}
          />
        )}
        <View
          className="absolute -ml-2 h-4 w-4 rounded-full bg-white"
          style={{left: getPercentage(positionSeconds)}}
        />
      </View>
    </GestureDetector>
  );
}
