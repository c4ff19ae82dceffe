import {countOf, limits} from '@vanside/contract';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/ui/button';
import {ChipGroup} from '@/components/ui/chip';
import {Input} from '@/components/ui/input';
import {SectionTitle} from '@/components/ui/section-title';
import {formatWave} from '@/entities/assignment';
import {EmptyState} from '@/shared/ui/EmptyState';
import {PagedList} from '@/shared/ui/PagedList';
import {useOpenOrders} from '../../model/useOpenOrders';
import {OpenOrderRow} from './OpenOrderRow';
import {TotalsCard} from './TotalsCard';

/** The chosen wave keeps its chip after its last order is fulfilled. */
function buildWaveOptions(waves: string[], chosen?: string) {
  return [...new Set([undefined, ...waves, chosen])].map(value => ({
    value,
    label: value ? formatWave(value) : 'All',
  }));
}

export function OpenOrders({switcher}: {switcher: ReactNode}) {
  const {orders, pickList, wave, selected, beingFulfilled, ...fulfillment} = useOpenOrders();
  const waves = buildWaveOptions(pickList?.waves ?? [], wave);
  const hasOrders = orders.items.length > 0;

  const header = (
    <>
      {switcher}
      {(hasOrders || !!wave) && (
        <TotalsCard title="Pick list" totals={pickList}>
          {waves.length > 1 && (
            <ChipGroup
              wrap
              label="Wave"
              options={waves}
              value={wave}
              onChange={fulfillment.setWave}
            />
          )}
        </TotalsCard>
      )}
      {hasOrders && (
        <SectionTitle
          title="Oldest first"
          action={{
            label: fulfillment.areAllSelected ? 'Select none' : 'Select all',
            onPress: fulfillment.toggleAll,
          }}
        />
      )}
    </>
  );

  return (
    <>
      <PagedList
        query={orders}
        keyOf={order => order.id}
        onRefresh={fulfillment.refresh}
        header={header}
        empty={
          <EmptyState
            icon={ShoppingBag}
            title="No orders waiting"
            message="New orders appear here as drivers place them."
          />
        }
        renderItem={order => (
          <OpenOrderRow
            order={order}
            isSelected={selected.includes(order.id)}
            isBusy={beingFulfilled.includes(order.id)}
            onSelect={isSelected => fulfillment.select(order.id, isSelected)}
            onFulfill={() => fulfillment.fulfillOne(order.id)}
          />
        )}
      />
      {selected.length > 0 && (
        <View className="gap-3 border-t border-line bg-card px-5 py-3">
          <Input
            hideLabel
            label="Note"
            placeholder="Pickup note (optional)"
            maxLength={limits.noteChars}
            value={fulfillment.note}
            onChangeText={fulfillment.setNote}
          />
          <Button
            label={`Mark ${countOf(selected.length, 'order')} fulfilled`}
            busy={beingFulfilled.length > 0}
            onPress={fulfillment.fulfillSelected}
          />
        </View>
      )}
    </>
  );
}
