import type {ImportRecord} from '@vanside/contract';
import History from 'lucide-react-native/icons/history';
import {ChipGroup} from '@/components/ui/chip';
import {IconTile} from '@/components/ui/icon-tile';
import {ListRow} from '@/components/ui/list-row';
import {Sheet} from '@/components/ui/sheet';
import {Text} from '@/components/ui/text';
import {useFleetClock} from '@/shared/lib';
import type {ScreenParams} from '@/shared/navigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {KIND_LABELS} from '../model/kindLabels';
import {formatRowCounts} from '../model/rowCounts';
import {useImportHistory} from '../model/useImportHistory';
import {ProblemList} from './ProblemList';

const formatSource = ({fileName, kind}: ImportRecord) =>
  fileName ?? `${KIND_LABELS[kind].name} by link`;

function RecordRow({record, onShowProblems}: {record: ImportRecord; onShowProblems: () => void}) {
  const clock = useFleetClock();
  const hasProblems = record.counts.problem > 0;
  return (
    <ListRow
      leading={
        <IconTile icon={KIND_LABELS[record.kind].icon} tone={hasProblems ? 'caution' : 'action'} />
      }
      title={formatSource(record)}
      subtitle={formatRowCounts(record.counts) || 'No rows'}
      chevron={hasProblems}
      onPress={hasProblems ? onShowProblems : undefined}>
      <Text variant="caption">{`${record.appliedBy} · ${clock.timeOf(record.appliedAt)}`}</Text>
    </ListRow>
  );
}

export function ImportHistoryScreen(params: ScreenParams['ImportHistory']) {
  const {query, kindFilters, kind, setKind, selectedRecord, setSelectedRecord} = useImportHistory(
    params.kind,
  );
  const clock = useFleetClock();

  return (
    <Screen title="Import history" scroll={false}>
      <PagedList
        query={query}
        keyOf={record => record.id}
        sectionOf={record => clock.dayOf(record.appliedAt)}
        header={<ChipGroup label="Kind" options={kindFilters} value={kind} onChange={setKind} />}
        empty={
          <EmptyState
            icon={History}
            title="Nothing imported yet"
            message="Files that you import, and what your systems send, are listed here."
          />
        }
        renderItem={record => (
          <RecordRow record={record} onShowProblems={() => setSelectedRecord(record)} />
        )}
      />
      {selectedRecord && (
        <Sheet
          open
          onClose={() => setSelectedRecord(undefined)}
          title="Left out"
          description={formatSource(selectedRecord)}>
          <ProblemList record={selectedRecord} />
        </Sheet>
      )}
    </Screen>
  );
}
