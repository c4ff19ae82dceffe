import {View} from 'react-native';
import {Card} from '../card';
import {Pressable} from '../pressable';
import {Text} from '../text';
import {useTheme, type Color} from '../theme';

export interface Stat {
  label: string;
  value: number | string;
  tone?: Color;
  selected?: boolean;
  onPress?: () => void;
}

export function StatRow({stats}: {stats: readonly Stat[]}) {
  // Four labels in larger text don't fit across a small phone.
  const inPairs = useTheme().textScale > 1 && stats.length > 3;

  return (
    <Card className="flex-row flex-wrap gap-0 px-1.5 py-1.5">
      {stats.map(({label, value, tone, selected, onPress}) => {
        const cell = `items-center rounded-control py-1.5 ${inPairs ? 'grow basis-1/2' : 'flex-1'} ${selected ? 'bg-action-tint' : ''}`;
        const content = (
          <>
            <Text variant="figure" tone={tone}>
              {value}
            </Text>
            <Text variant="tag" weight="regular" className="pb-0.5 text-center">
              {label}
            </Text>
          </>
        );
        return onPress ? (
          <Pressable
            key={label}
            aria-label={`${value} ${label}`}
            onPress={onPress}
            className={cell}>
            {content}
          </Pressable>
        ) : (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${value} ${label}`}
            className={cell}>
            {content}
          </View>
        );
      })}
    </Card>
  );
}
