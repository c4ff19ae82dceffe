import type {RosterEntry} from '@vanside/contract';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import {memo} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/ui/avatar';
import {Badge} from '@/components/ui/badge';
import {Button} from '@/components/ui/button';
import {ListRow} from '@/components/ui/list-row';
import {useNavigate} from '@/shared/navigation';
import {getRowContent} from '../model/rowContent';
import type {RosterSheet} from '../model/useRoster';

interface RosterRowProps {
  entry: RosterEntry;
  isToday: boolean;
  onOpenSheet: (sheet: RosterSheet) => void;
}

export const RosterRow = memo(function RosterRow({entry, isToday, onOpenSheet}: RosterRowProps) {
  const {open} = useNavigate();
  const {id, name, assignment} = entry;
  const {subtitle, badge, action} = getRowContent(entry, isToday);

  return (
    <View className="gap-3">
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={subtitle}
        trailing={badge && <Badge {...badge} />}
        action={
          action === 'assign' && (
            <Badge
              tone="action"
              label="Assign"
              aria-label={`Assign a route to ${name}`}
              onPress={() => onOpenSheet({kind: action, entry})}
            />
          )
        }
        onPress={() => open('Person', {id})}
      />
      {action === 'handOver' && (
        <Button
          variant="outline"
          size="medium"
          icon={ArrowRightLeft}
          label={`Hand over ${assignment?.routeCode}`}
          onPress={() => onOpenSheet({kind: action, entry})}
        />
      )}
    </View>
  );
});
