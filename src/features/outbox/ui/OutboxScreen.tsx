import {countOf} from '@vanside/contract';
import Check from 'lucide-react-native/icons/check';
import {useSession} from '@/shared/auth';
import {useOutboxItems} from '@/shared/outbox';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ItemList} from '@/shared/ui/ItemList';
import {Screen} from '@/shared/ui/Screen';
import {UnsentItem} from './UnsentItem';

export function OutboxScreen() {
  const {wake} = useSession();
  const items = useOutboxItems();

  return (
    <Screen
      title="Waiting to send"
      subtitle={
        items.length > 0 ? `${countOf(items.length, 'item')} saved on this phone` : undefined
      }
      scroll={false}>
      <ItemList
        layout="cards"
        items={items}
        keyOf={item => item.clientId}
        renderItem={item => <UnsentItem item={item} />}
        onRefresh={wake}
        empty={
          <EmptyState
            icon={Check}
            tone="good"
            title="Everything has been sent"
            message="What you send with no signal waits here, and goes by itself."
          />
        }
      />
    </Screen>
  );
}
