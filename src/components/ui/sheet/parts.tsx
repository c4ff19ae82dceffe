import {
  BottomSheetFooter,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {createContext, useContext, type ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, type SharedValue} from 'react-native-reanimated';
import {IconButton} from '../icon-button';
import {Text} from '../text';

interface BackdropProps {
  /** Runs from -1, closed, to 0, open. */
  sheetIndex: SharedValue<number>;
  onPress: () => void;
}

export function Backdrop({sheetIndex, onPress}: BackdropProps) {
  const fade = useAnimatedStyle(() => ({opacity: Math.min(1, sheetIndex.get() + 1)}), [sheetIndex]);
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fade]}>
      <Pressable tabIndex={-1} onPress={onPress} className="flex-1 bg-scrim/55" />
    </Animated.View>
  );
}

export function Background({style}: BottomSheetBackgroundProps) {
  return <View style={style} className="rounded-t-sheet bg-card" />;
}

interface PinnedContent {
  title: string;
  onClose: () => void;
  footer: ReactNode;
}

// The library takes its handle and footer as component types, and a closure over this content
// would remount them on each render.
export const PinnedContext = createContext<PinnedContent | null>(null);

export function Handle() {
  const pinned = useContext(PinnedContext);
  return (
    <View className="pl-5 pr-2 pt-2.5">
      <View className="h-1 w-10 self-center rounded-full bg-line" />
      <View className="flex-row items-start pt-0.5">
        <Text
          role="heading"
          aria-level={2}
          variant="title"
          numberOfLines={3}
          className="flex-1 pb-1 pt-2.5">
          {pinned?.title}
        </Text>
        <IconButton icon={X} label="Close" tone="muted" onPress={() => pinned?.onClose()} />
      </View>
    </View>
  );
}

export function Footer(props: BottomSheetFooterProps) {
  const pinned = useContext(PinnedContext);
  return <BottomSheetFooter {...props}>{pinned?.footer}</BottomSheetFooter>;
}
