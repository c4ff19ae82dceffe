import {countOf, totalBags, withCommas, type BagTotals} from '@vanside/contract';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/ui/card';
import {Text} from '@/components/ui/text';
import {countsOf} from '../../model/courier';
import {BagArt} from '../BagArt';

interface TotalsCardProps {
  title: string;
  totals: BagTotals | undefined;
  /** Controls that choose what is totalled. */
  children: ReactNode;
}

export function TotalsCard({title, totals, children}: TotalsCardProps) {
  return (
    <Card aria-label={title}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="overline">{title}</Text>
        {totals && (
          <Text variant="small">
            {countOf(totalBags(countsOf(totals.lines)), 'bag')} in{' '}
            {countOf(totals.orderCount, 'order')}
          </Text>
        )}
      </View>
      {children}
      {totals?.lines.map(({key, name, drawing, count}) => (
        <View key={key} accessible className="flex-row items-center gap-3">
          <BagArt drawing={drawing} size={40} />
          <Text variant="strong" className="flex-1">
            {name}
          </Text>
          <Text variant="title">{withCommas(count)}</Text>
        </View>
      ))}
    </Card>
  );
}
