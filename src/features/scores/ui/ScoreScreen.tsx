import Gauge from 'lucide-react-native/icons/gauge';
import type {ScreenParams} from '@/shared/navigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {useOwnScore} from '../model/useOwnScore';
import {WeekArrows} from './WeekArrows';
import {WeekReport, WeekReportSkeleton} from './WeekReport';

export function ScoreScreen({weekStart}: ScreenParams['Score']) {
  const {query, report, openSafetyEvents} = useOwnScore(weekStart);
  return (
    <Screen
      title="Score"
      subtitle={report?.title}
      actions={report && <WeekArrows pager={report} variant="header" />}
      onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<WeekReportSkeleton />}>
        {() =>
          report ? (
            <WeekReport report={report} onOpenSafetyEvents={openSafetyEvents} />
          ) : (
            <EmptyState
              icon={Gauge}
              title="No score yet"
              message="Your first weekly score will appear after it's published."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
