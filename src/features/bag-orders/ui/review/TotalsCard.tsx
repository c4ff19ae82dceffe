import {countOf, formatNumber, type BagTotals} from '@vanside/contract';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/ui/card';
import {Text} from '@/components/ui/text';
import {useTheme} from '@/components/ui/theme';
import {countBags} from '../../model/counts';
import {BagArt} from '../BagArt';

const MIN_TILE_WIDTH = 76;

interface TotalsCardProps {
  title: string;
  totals: BagTotals | undefined;
  /** Controls that choose what is totalled. */
  children: ReactNode;
}

export function TotalsCard({title, totals, children}: TotalsCardProps) {
  const {textScale} = useTheme();
  return (
    <Card aria-label={title}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="overline">{title}</Text>
        {totals && (
          <Text variant="small">
            {countOf(countBags(totals.lines), 'bag')} in {countOf(totals.orderCount, 'order')}
          </Text>
        )}
      </View>
      {children}
      {!!totals?.lines.length && (
        <View className="flex-row flex-wrap gap-2">
          {totals.lines.map(({key, name, drawing, count}) => (
            <View
              key={key}
              accessible
              className="grow items-center rounded-control bg-page px-1 py-2"
              style={{flexBasis: MIN_TILE_WIDTH * textScale}}>
              <BagArt drawing={drawing} size={44} />
              <Text variant="figure">{formatNumber(count)}</Text>
              <Text variant="small" className="text-center">
                {name}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
