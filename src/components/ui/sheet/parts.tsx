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

export function Handle() {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-10 rounded-full bg-line" />
    </View>
  );
}

interface HeadingProps {
  title: string;
  description?: string;
  onClose: () => void;
}

export function Heading({title, description, onClose}: HeadingProps) {
  return (
    <View>
      <View className="-mr-3 flex-row items-start">
        <Text role="heading" variant="title" className="flex-1 py-2.5">
          {title}
        </Text>
        <IconButton icon={X} label="Close" tone="muted" onPress={() => onClose()} />
      </View>
      {!!description && (
        <Text variant="small" className="-mt-1.5 pb-2.5">
          {description}
        </Text>
      )}
    </View>
  );
}

// The library takes the footer as a component type, so a closure would remount it on each render.
export const FooterContext = createContext<ReactNode>(null);

export function Footer(props: BottomSheetFooterProps) {
  return <BottomSheetFooter {...props}>{useContext(FooterContext)}</BottomSheetFooter>;
}
