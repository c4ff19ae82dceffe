import type {ImportRecord} from '@vanside/contract';
import Check from 'lucide-react-native/icons/check';
import {Card} from '@/components/ui/card';
import {SectionTitle} from '@/components/ui/section-title';
import {EmptyState} from '@/shared/ui/EmptyState';
import {formatImportResult} from '../model/rowCounts';
import {ProblemList} from './ProblemList';
import {RowCountStats} from './RowCountStats';

export function ImportResult({record}: {record: ImportRecord}) {
  const {counts} = record;
  return (
    <>
      <EmptyState icon={Check} tone="good" title="Imported" message={formatImportResult(counts)} />
      <RowCountStats counts={counts} problemLabel="Left out" />
      {counts.problem > 0 && (
        <>
          <SectionTitle title="Left out" />
          <Card className="py-[5px]">
            <ProblemList record={record} />
          </Card>
        </>
      )}
    </>
  );
}
