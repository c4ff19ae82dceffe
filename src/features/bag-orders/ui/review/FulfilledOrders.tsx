import {bagsInWords} from '@vanside/contract';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/ui/avatar';
import {ChipGroup} from '@/components/ui/chip';
import {Text} from '@/components/ui/text';
import {EmptyState} from '@/shared/ui/EmptyState';
import {DateField} from '@/shared/ui/fields';
import {PagedList} from '@/shared/ui/PagedList';
import {useFulfilledOrders} from '../../model/useFulfilledOrders';
import {OrderNotes} from '../OrderNotes';
import {TotalsCard} from './TotalsCard';

export function FulfilledOrders({switcher}: {switcher: ReactNode}) {
  const {orders, totals, refresh, period, customRange} = useFulfilledOrders();
  const {range, today} = customRange;

  const header = (
    <>
      {switcher}
      <TotalsCard title="Handed out" totals={totals}>
        <ChipGroup wrap label="Period" {...period} />
        {period.value === 'custom' && (
          <View className="flex-row flex-wrap gap-3">
            <DateField
              {...customRange}
              name="from"
              label="From"
              max={range.end}
              className="grow basis-36"
            />
            <DateField
              {...customRange}
              name="to"
              label="To"
              min={range.start}
              max={today}
              className="grow basis-36"
            />
          </View>
        )}
      </TotalsCard>
    </>
  );

  return (
    <PagedList
      query={orders}
      keyOf={order => order.id}
      onRefresh={refresh}
      header={header}
      empty={
        <EmptyState
          icon={ShoppingBag}
          title="Nothing fulfilled in this period"
          message="Try a longer one."
        />
      }
      renderItem={order => (
        <View className="flex-row items-start gap-3">
          <Avatar name={order.driverName} />
          <View className="flex-1">
            <Text variant="strong">{order.driverName}</Text>
            <Text variant="small" tone="ink">
              {bagsInWords(order.lines)}
            </Text>
            <OrderNotes order={order} />
          </View>
        </View>
      )}
    />
  );
}
