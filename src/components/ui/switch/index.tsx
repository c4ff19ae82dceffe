import type {ReactNode} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {ListRow} from '../list-row';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  hint?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, since the platform's own is too small for a gloved thumb. */
export function SwitchRow({label, hint, leading, value, onChange}: SwitchRowProps) {
  const slide = useAnimatedStyle(
    () => ({transform: [{translateX: withTiming(value ? THUMB_TRAVEL : 0, {duration: 140})}]}),
    [value],
  );

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      leading={leading}
      title={label}
      subtitle={hint}
      trailing={
        <View
          className={`w-[52px] items-start rounded-full p-1 ${value ? 'bg-action' : 'bg-muted/70'}`}>
          <Animated.View style={slide}>
            <View className="h-6 w-6 rounded-full bg-card" />
          </Animated.View>
        </View>
      }
    />
  );
}
