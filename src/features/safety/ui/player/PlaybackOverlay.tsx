import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {View} from 'react-native';
import {Icon} from '@/components/ui/icon';
import {Pressable} from '@/components/ui/pressable';
import {Spinner} from '@/components/ui/spinner';
import {Text} from '@/components/ui/text';
import type {ClipPlayerState} from '../../model/useClipPlayer';

// Jumping starts this much before the event, so that its cause is visible.
const PRE_ROLL_SECONDS = 2;

const ACTION_LABELS = {paused: 'Play', playing: 'Pause', ended: 'Replay'};

function PlaybackIndicator({
  player: {playback, isLoading, positionSeconds},
}: {
  player: ClipPlayerState;
}) {
  if (playback === 'playing' && !isLoading) return null;
  // A frame that is paused mid-clip is being examined, so the icon stays off its centre.
  if (playback === 'paused' && positionSeconds > 0) {
    return (
      <View className="absolute bottom-2 left-3 h-10 w-10 items-center justify-center rounded-full bg-black/60">
        {isLoading ? (
          <Spinner label="Loading video" tone="onBrand" />
        ) : (
          <Icon as={Play} size={20} tone="onBrand" />
        )}
      </View>
    );
  }
  return (
    <View className="h-16 w-16 items-center justify-center rounded-full bg-black/60">
      {isLoading ? (
        <Spinner label="Loading video" tone="onBrand" size="large" />
      ) : (
        <Icon as={playback === 'ended' ? RotateCcw : Play} size={30} tone="onBrand" />
      )}
    </View>
  );
}

interface PlaybackOverlayProps {
  player: ClipPlayerState;
  eventSeconds: number | null;
}

/** The whole picture is the play and pause button. */
export function PlaybackOverlay({player, eventSeconds}: PlaybackOverlayProps) {
  const canJump = eventSeconds !== null && eventSeconds < player.durationSeconds;
  return (
    <>
      <Pressable
        aria-label={ACTION_LABELS[player.playback]}
        className="flex-1 items-center justify-center pt-10"
        onPress={player.togglePlayback}>
        <PlaybackIndicator player={player} />
      </Pressable>
      {canJump && player.playback !== 'playing' && (
        <Pressable
          className="absolute right-0 top-0 min-h-12 justify-center px-3"
          onPress={() => player.playFromPosition(eventSeconds - PRE_ROLL_SECONDS)}>
          <View className="flex-row items-center gap-2 rounded-full bg-black/70 px-3 py-1.5">
            <View className="h-2.5 w-2.5 rounded-full bg-highlight" />
            <Text variant="tag" tone="onBrand">
              Jump to event
            </Text>
          </View>
        </Pressable>
      )}
    </>
  );
}
