import Gauge from 'lucide-react-native/icons/gauge';
import Pencil from 'lucide-react-native/icons/pencil';
import {Button} from '@/components/ui/button';
import type {ScreenParams} from '@/shared/navigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {useDriverScore} from '../model/useDriverScore';
import {ScoreFormSheet} from './ScoreFormSheet';
import {WeekPager} from './WeekPager';
import {WeekReport, WeekReportSkeleton} from './WeekReport';

export function DriverScoreScreen({driverId, weekStart}: ScreenParams['DriverScore']) {
  const {query, report, driverName, formTarget, openForm, closeForm, openSafetyEvents} =
    useDriverScore(driverId, weekStart);
  const hasScore = report?.entry?.overall != null;

  return (
    <Screen
      title="Scores"
      subtitle={driverName}
      onRefresh={query.refetch}
      footer={
        query.data && (
          <Button
            variant={hasScore ? 'outline' : 'primary'}
            icon={Pencil}
            label={hasScore ? 'Correct this score' : 'Type in a score'}
            onPress={openForm}
          />
        )
      }>
      <QueryView query={query} skeleton={<WeekReportSkeleton />}>
        {() =>
          report ? (
            <>
              <WeekPager pager={report} />
              <WeekReport report={report} onOpenSafetyEvents={openSafetyEvents} />
            </>
          ) : (
            <EmptyState
              icon={Gauge}
              title="No scores yet"
              message="Import the week's scorecard from Reviews, or type a score in."
            />
          )
        }
      </QueryView>
      {formTarget && <ScoreFormSheet target={formTarget} onClose={closeForm} />}
    </Screen>
  );
}
