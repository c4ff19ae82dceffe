import {View} from 'react-native';
import {Card} from '@/components/ui/card';
import {Skeleton} from '@/components/ui/skeleton';
import {Text} from '@/components/ui/text';
import {getTrendAverage} from '../model/trend';
import type {ScoreReport} from '../model/useScoreReport';
import {FormulaButton} from './FormulaButton';
import {MetricTiles} from './MetricTiles';
import {ScoreSummaryCard} from './ScoreSummaryCard';
import {TrendGraph} from './TrendGraph';

interface WeekReportProps {
  report: ScoreReport;
  onOpenSafetyEvents: (weekStart: string) => void;
}

export function WeekReport({report, onOpenSafetyEvents}: WeekReportProps) {
  const {weekStart, entry, trend, selectWeek} = report;
  const average = getTrendAverage(trend);
  return (
    <>
      <ScoreSummaryCard report={report} />
      <MetricTiles metrics={entry} onOpenSafetyEvents={() => onOpenSafetyEvents(weekStart)} />
      <Card className="gap-0">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="strong" role="heading" aria-level={2}>
            12-week trend
          </Text>
          {average !== undefined && <Text variant="small">{`Average ${average}`}</Text>}
        </View>
        <TrendGraph weeks={trend} selectedWeek={weekStart} onSelectWeek={selectWeek} />
      </Card>
      <FormulaButton />
    </>
  );
}

export function WeekReportSkeleton() {
  return (
    <>
      <Skeleton className="h-44" />
      <Skeleton className="h-44" />
      <Skeleton className="h-52" />
    </>
  );
}
