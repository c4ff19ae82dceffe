import {useEffect, type ReactNode} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {Card} from '../card';

function Pulse({children}: {children: ReactNode}) {
  const opacity = useSharedValue(1);
  const style = useAnimatedStyle(() => ({opacity: opacity.get()}), [opacity]);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, {duration: 800}), -1, true)), [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={style}>
      {children}
    </Animated.View>
  );
}

/** A block in the place of something that is loading. `className` gives its size. */
export function Skeleton({className}: {className: string}) {
  return (
    <Pulse>
      <View className={`rounded-card bg-line ${className}`} />
    </Pulse>
  );
}

export function SkeletonRows({count = 4}: {count?: number}) {
  return (
    <Pulse>
      <Card divided>
        {Array.from({length: count}, (_, row) => (
          <View key={row} className="flex-row items-center gap-3">
            <View className="h-11 w-11 rounded-control bg-line" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-1/2 rounded-full bg-line" />
              <View className="h-3 w-3/4 rounded-full bg-line" />
            </View>
          </View>
        ))}
      </Card>
    </Pulse>
  );
}
