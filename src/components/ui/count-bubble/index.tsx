import {View} from 'react-native';
import {Text} from '../text';
import {useTypeSize} from '../theme';

const MAX_COUNT = 99;
const VERTICAL_PADDING = 2;

export function CountBubble({count, className = ''}: {count: number; className?: string}) {
  const {lineHeight} = useTypeSize('caption');
  if (count <= 0) return null;
  return (
    <View
      className={`items-center rounded-full bg-highlight px-1.5 ${className}`}
      style={{minWidth: lineHeight + 2 * VERTICAL_PADDING, paddingVertical: VERTICAL_PADDING}}>
      <Text variant="caption" weight="bold" tone="onHighlight" numberOfLines={1}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}
