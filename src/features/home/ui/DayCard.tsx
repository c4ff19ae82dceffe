import {formatRouteSummary, type Assignment, type Today} from '@vanside/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Route from 'lucide-react-native/icons/route';
import {View} from 'react-native';
import {Card} from '@/components/ui/card';
import {Icon} from '@/components/ui/icon';
import {Text} from '@/components/ui/text';
import {useFleetClock} from '@/shared/lib';
import {EmptyState} from '@/shared/ui/EmptyState';
import {TodaysRoute} from './TodaysRoute';

function NoRoute({isCurrent}: {isCurrent: boolean}) {
  return isCurrent ? (
    <EmptyState
      icon={Route}
      title="No route assigned yet"
      message="It shows here as soon as dispatch assigns it. Pull down to check."
    />
  ) : (
    <EmptyState
      icon={CloudOff}
      tone="caution"
      title="Today's route hasn't loaded"
      message="If you have one, it shows here as soon as you have a signal."
    />
  );
}

function NextRoute({route, stationToday}: {route: Assignment; stationToday?: string}) {
  const clock = useFleetClock();
  return (
    <View className="flex-row gap-2 rounded-control bg-page px-3 py-2.5">
      <Icon as={CalendarClock} size={18} tone="muted" />
      <View className="flex-1 flex-row flex-wrap gap-x-2">
        <Text variant="label">{clock.day(route.date, 'ddd, MMM D')}</Text>
        <Text variant="small" className="max-w-full">
          {formatRouteSummary(route)}
          {route.station !== stationToday && ` · ${route.station}`}
        </Text>
      </View>
    </View>
  );
}

export function DayCard({
  day: {assignment, nextAssignment},
  isCurrent,
}: {
  day: Today;
  isCurrent: boolean;
}) {
  return (
    <Card aria-label="Today's route">
      {assignment ? <TodaysRoute assignment={assignment} /> : <NoRoute isCurrent={isCurrent} />}
      {nextAssignment && <NextRoute route={nextAssignment} stationToday={assignment?.station} />}
    </Card>
  );
}
