import CircleAlert from 'lucide-react-native/icons/circle-alert';
import UserSearch from 'lucide-react-native/icons/user-search';
import {Badge} from '@/components/ui/badge';
import {IconTile} from '@/components/ui/icon-tile';
import {ListRow} from '@/components/ui/list-row';

interface ProblemRowProps {
  row: {row: number; title?: string | null; problem?: string};
  onMatch?: () => void;
}

export function ProblemRow({row: {row: rowNumber, title, problem}, onMatch}: ProblemRowProps) {
  return (
    <ListRow
      leading={<IconTile icon={onMatch ? UserSearch : CircleAlert} tone="danger" />}
      title={title ? `Row ${rowNumber} · ${title}` : `Row ${rowNumber}`}
      subtitle={problem}
      trailing={onMatch && <Badge tone="action" label="Match" />}
      onPress={onMatch}
    />
  );
}
