import type {RowCounts, RowStatus} from '@vanside/contract';
import {StatRow, type Stat} from '@/components/ui/stat-row';
import type {Color} from '@/components/ui/theme';

interface RowCountStatsProps {
  counts: RowCounts;
  problemLabel: string;
  selectedStatus?: RowStatus;
  onSelect?: (status: RowStatus) => void;
}

export function RowCountStats({
  counts,
  problemLabel,
  selectedStatus,
  onSelect,
}: RowCountStatsProps) {
  const buildStat = (status: RowStatus, label: string, tone: Color): Stat => ({
    label,
    value: counts[status],
    tone,
    selected: status === selectedStatus,
    onPress: onSelect && counts[status] > 0 ? () => onSelect(status) : undefined,
  });

  const stats = [buildStat('new', 'New', 'good'), buildStat('changed', 'Changed', 'info')];
  if (counts.unchanged > 0) stats.push(buildStat('unchanged', 'Unchanged', 'ink'));
  if (counts.incomplete > 0) stats.push(buildStat('incomplete', 'Incomplete', 'caution'));
  stats.push(buildStat('problem', problemLabel, 'danger'));
  return <StatRow stats={stats} />;
}
