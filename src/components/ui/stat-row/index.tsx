import {formatNumber} from '@vanside/contract';
import {View} from 'react-native';
import {Card} from '../card';
import {Pressable} from '../pressable';
import {Text} from '../text';
import {useTheme, type Color} from '../theme';

export interface Stat {
  label: string;
  value: number;
  /** Ignored for a `value` of 0, which is always muted. */
  tone?: Color;
  selected?: boolean;
  onPress?: () => void;
}

/** A 320 px row fits four labels at textScale 1, and three above that. */
function getCellWidthClass(statCount: number, textScale: number) {
  if (textScale > 1 && statCount > 3) return 'grow basis-1/2';
  return statCount > 4 ? 'grow basis-[30%]' : 'flex-1';
}

export function StatRow({stats}: {stats: readonly Stat[]}) {
  const widthClass = getCellWidthClass(stats.length, useTheme().textScale);

  return (
    <Card className="flex-row flex-wrap gap-0 px-1.5 py-1.5">
      {stats.map(({label, value, tone, selected, onPress}) => {
        const cell = `items-center rounded-control py-1.5 ${widthClass} ${selected ? 'bg-action-tint' : ''}`;
        const content = (
          <>
            <Text variant="figure" tone={value > 0 ? tone : 'muted'}>
              {formatNumber(value)}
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
