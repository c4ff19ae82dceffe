import type {BagType} from '@vanside/contract';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {Fab} from '@/components/ui/fab';
import {ListRow} from '@/components/ui/list-row';
import {ItemList} from '@/shared/ui/ItemList';
import {Screen} from '@/shared/ui/Screen';
import {useBagTypes} from '../../model/useBagTypes';
import {BagArt} from '../BagArt';
import {BagTypeSheet} from './BagTypeSheet';

const sectionOf = ({retiredAt}: BagType) => (retiredAt ? 'Retired' : 'Drivers can order');

export function BagTypesScreen() {
  const types = useBagTypes();
  const [editing, setEditing] = useState<{type?: BagType}>();

  return (
    <Screen
      title="Bag types"
      scroll={false}
      fab={<Fab icon={Plus} label="Add a bag type" onPress={() => setEditing({})} />}>
      <ItemList
        items={types.data}
        query={types}
        keyOf={type => type.key}
        sectionOf={sectionOf}
        empty={null}
        renderItem={type => (
          <ListRow
            chevron
            leading={<BagArt drawing={type.drawing} size={56} />}
            title={type.name}
            titleTone={type.retiredAt ? 'muted' : 'ink'}
            subtitle={type.description}
            onPress={() => setEditing({type})}
          />
        )}
      />
      {editing && <BagTypeSheet type={editing.type} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
