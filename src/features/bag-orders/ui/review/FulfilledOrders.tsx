import {bagsInWords} from '@vanside/contract';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/ui/avatar';
import {ChipGroup} from '@/components/ui/chip';
import {ListRow} from '@/components/ui/list-row';
import {EmptyState} from '@/shared/ui/EmptyState';
import {DateField} from '@/shared/ui/fields';
import {PagedList} from '@/shared/ui/PagedList';
import {useFulfilledOrders} from '../../model/useFulfilledOrders';
import {OrderNotes} from '../OrderNotes';
import {TotalsCard} from './TotalsCard';

export function FulfilledOrders({switcher}: {switcher: ReactNode}) {
  const {orders, totals, refresh, period, presets} = useFulfilledOrders();
  const {range, today} = period;

  const header = (
    <>
      {switcher}
      <ChipGroup label="Period" {...presets} />
      <TotalsCard title="Handed out" totals={totals}>
        <View className="flex-row flex-wrap gap-3">
          <DateField
            {...period}
            name="from"
            label="From"
            max={range.end}
            className="grow basis-36"
          />
          <DateField
            {...period}
            name="to"
            label="To"
            min={range.start}
            max={today}
            className="grow basis-36"
          />
        </View>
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
        <ListRow
          leading={<Avatar name={order.driverName} />}
          title={order.driverName}
          subtitle={bagsInWords(order.lines)}>
          <OrderNotes order={order} />
        </ListRow>
      )}
    />
  );
}
