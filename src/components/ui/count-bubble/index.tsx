import {View} from 'react-native';
import {Text} from '../text';

const MOST_SHOWN = 99;

export function CountBubble({count, className = ''}: {count: number; className?: string}) {
  if (count <= 0) return null;
  return (
    <View className={`min-w-5 items-center rounded-full bg-highlight px-1.5 py-0.5 ${className}`}>
      <Text variant="caption" weight="bold" tone="onHighlight" numberOfLines={1}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
}
