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
  const {id, name, assignment, inspection} = entry;
  const {subtitle, badge, action} = getRowContent(entry, isToday);

  function renderActionBadge() {
    if (action === 'assign') {
      return (
        <Badge
          tone="action"
          label="Assign"
          aria-label={`Assign a route to ${name}`}
          onPress={() => onOpenSheet({kind: action, entry})}
        />
      );
    }
    if (action === 'openInspection' && badge && inspection) {
      return (
        <Badge
          {...badge}
          aria-label={`${badge.label}: open ${name}'s inspection`}
          onPress={() => open('InspectionReport', {id: inspection.id})}
        />
      );
    }
    return null;
  }
  const actionBadge = renderActionBadge();

  return (
    <View className="gap-3">
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={subtitle}
        trailing={!actionBadge && badge && <Badge {...badge} />}
        action={actionBadge}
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
