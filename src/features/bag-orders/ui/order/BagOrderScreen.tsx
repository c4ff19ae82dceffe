import {countOf, limits, type BagLine} from '@vanside/contract';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import {useRef} from 'react';
import {Button} from '@/components/ui/button';
import {Card, CardRow} from '@/components/ui/card';
import {Input} from '@/components/ui/input';
import {ScrollAnchor, type ScrollAnchorHandle} from '@/components/ui/scroll-anchor';
import {EmptyState} from '@/shared/ui/EmptyState';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {useNewOrder} from '../../model/useNewOrder';
import {usePastOrders} from '../../model/usePastOrders';
import {BagTypeRow} from './BagTypeRow';
import {PastOrders} from './PastOrders';

const NOTHING_OFFERED = (
  <EmptyState
    icon={ShoppingBag}
    title="No bags to order"
    message="Your fleet isn't offering any just now. Ask your dispatcher."
  />
);

export function BagOrderScreen() {
  const {types, offered, total, note, setNote, setCount, refill, submit} = useNewOrder();
  const past = usePastOrders();
  const top = useRef<ScrollAnchorHandle>(null);

  function orderAgain(lines: readonly BagLine[]) {
    refill(lines);
    top.current?.focus();
  }

  const form = (
    <Card className="gap-0 pt-[5px]">
      {offered.map((type, index) => (
        <CardRow key={type.key} first={index === 0}>
          <BagTypeRow type={type} onChange={count => setCount(type.key, count)} />
        </CardRow>
      ))}
      <Input
        hideLabel
        label="Note"
        placeholder="Note (optional)"
        maxLength={limits.noteChars}
        value={note}
        onChangeText={setNote}
      />
    </Card>
  );

  return (
    <Screen
      title="Bag order"
      onRefresh={() => Promise.all([types.refetch(), past.orders.refetch()])}
      footer={
        <Button
          label={total > 0 ? `Order ${countOf(total, 'bag')}` : 'Add at least one bag'}
          disabled={total === 0}
          onPress={submit}
        />
      }>
      <ScrollAnchor ref={top}>
        <QueryView query={types}>{() => (offered.length > 0 ? form : NOTHING_OFFERED)}</QueryView>
      </ScrollAnchor>
      <PastOrders {...past} onOrderAgain={orderAgain} />
    </Screen>
  );
}
