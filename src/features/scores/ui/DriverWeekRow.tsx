import {metricsInWords, formatMissingMetrics} from '@vanside/contract';
import {Avatar} from '@/components/ui/avatar';
import {Badge} from '@/components/ui/badge';
import {ListRow} from '@/components/ui/list-row';
import {Text} from '@/components/ui/text';
import {ScoreBadge, changeInWords} from '@/entities/score';
import type {WeekTableRow} from '../model/weekTable';

export function DriverWeekRow({row, onPress}: {row: WeekTableRow; onPress: () => void}) {
  const {name, score, delta} = row;
  const rowProps = {leading: <Avatar name={name} />, title: name, onPress};
  if (score?.overall == null) {
    return (
      <ListRow
        {...rowProps}
        subtitle={score ? formatMissingMetrics(score) : 'Nothing for this week'}
        trailing={<Badge tone="action" label="Type in" />}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={metricsInWords(score)}
      trailing={<ScoreBadge overall={score.overall} />}>
      {delta !== 0 && (
        <Text variant="caption" tone={delta > 0 ? 'good' : 'danger'}>
          {changeInWords(delta, 'the week before')}
        </Text>
      )}
    </ListRow>
  );
}
