import type {ImportRow} from '@vanside/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';
import {Avatar} from '@/components/ui/avatar';
import {Icon} from '@/components/ui/icon';
import {ListRow} from '@/components/ui/list-row';
import {Text} from '@/components/ui/text';
import {ScoreBadge} from '@/entities/score';
import {ProblemRow} from './ProblemRow';

interface PreviewRowProps {
  row: ImportRow;
  onMatch: (matchKey: string) => void;
}

export function PreviewRow({row, onMatch}: PreviewRowProps) {
  const {title = '', summary, detail, warnings, values, matchKey} = row;
  const matchDriver = matchKey ? () => onMatch(matchKey) : undefined;
  if (row.status === 'problem') return <ProblemRow row={row} onMatch={matchDriver} />;

  const captionParts = [`Row ${row.row}`, detail, matchKey && 'Matched by hand, tap to change'];
  return (
    <ListRow
      leading={<Avatar name={title} />}
      title={title}
      subtitle={summary}
      trailing={typeof values.overall === 'number' && <ScoreBadge overall={values.overall} />}
      onPress={matchDriver}>
      <Text variant="caption" tone={row.status === 'incomplete' ? 'caution' : 'muted'}>
        {captionParts.filter(Boolean).join(' · ')}
      </Text>
      {warnings?.map(warning => (
        <View key={warning} className="mt-1 flex-row items-center gap-1.5">
          <Icon as={TriangleAlert} size={14} tone="caution" />
          <Text variant="tag" tone="caution" className="flex-1">
            {warning}
          </Text>
        </View>
      ))}
    </ListRow>
  );
}
