import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import {View} from 'react-native';
import {IconButton} from '@/components/ui/icon-button';
import {Pressable} from '@/components/ui/pressable';
import {Text} from '@/components/ui/text';
import {formatClipTime} from '../../model/formatting';
import type {ClipPlayerState} from '../../model/useClipPlayer';
import {SeekBar} from './SeekBar';

function Timestamp({seconds}: {seconds: number}) {
  return (
    <Text
      variant="tag"
      tone="onBrand"
      maxFontSizeMultiplier={1.2}
      style={{fontVariant: ['tabular-nums']}}>
      {formatClipTime(seconds)}
    </Text>
  );
}

export interface ControlBarProps {
  player: ClipPlayerState;
  /** The position of the event within the clip, when known. */
  eventSeconds: number | null;
  isFullScreen: boolean;
  onToggleFullScreen: () => void;
}

export function ControlBar({
  player,
  eventSeconds,
  isFullScreen,
  onToggleFullScreen,
}: ControlBarProps) {
  const {isHalfSpeed} = player;
  return (
    <View className="flex-row items-center bg-black/70 pl-4 pr-1">
      <Timestamp seconds={player.positionSeconds} />
      <SeekBar player={player} eventSeconds={eventSeconds} />
      <Timestamp seconds={player.durationSeconds} />
      <Pressable
        role="switch"
        aria-label="Half speed"
        aria-checked={isHalfSpeed}
        className="ml-1.5 h-12 min-w-12 items-center justify-center"
        onPress={player.toggleHalfSpeed}>
        <View className={`rounded-full px-2 py-1 ${isHalfSpeed ? 'bg-white' : 'bg-white/15'}`}>
          <Text
            variant="tag"
            weight="bold"
            tone={isHalfSpeed ? 'onHighlight' : 'onBrand'}
            maxFontSizeMultiplier={1.2}>
            0.5×
          </Text>
        </View>
      </Pressable>
      <IconButton
        variant="header"
        icon={isFullScreen ? Minimize : Maximize}
        label={isFullScreen ? 'Exit full screen' : 'Full screen'}
        onPress={onToggleFullScreen}
      />
    </View>
  );
}
