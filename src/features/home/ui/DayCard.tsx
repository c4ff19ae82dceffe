import {formatRouteSummary, type Assignment, type Today} from '@vanside/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {View} from 'react-native';
import {Card} from '@/components/ui/card';
import {Icon} from '@/components/ui/icon';
import {Text} from '@/components/ui/text';
import {useFleetClock} from '@/shared/lib';
import {preventSegmentBreaks} from '@/shared/lib/lineBreaks';
import {NoRoute, type NoRouteProps} from './NoRoute';
import {TodaysRoute} from './TodaysRoute';

function NextRoute({route, stationToday}: {route: Assignment; stationToday?: string}) {
  const clock = useFleetClock();
  return (
    <View className="flex-row gap-2 rounded-control bg-page px-3 py-2">
      <Icon as={CalendarClock} size={18} tone="muted" />
      <View className="flex-1 flex-row flex-wrap gap-x-2">
        <Text variant="label">{clock.day(route.date, 'ddd, MMM D')}</Text>
        <Text variant="small" className="max-w-full">
          {preventSegmentBreaks(formatRouteSummary(route))}
          {route.station !== stationToday && ` · ${route.station}`}
        </Text>
      </View>
    </View>
  );
}

export function DayCard({day, ...noRouteProps}: {day: Today} & NoRouteProps) {
  const {assignment, nextAssignment} = day;
  return (
    <Card aria-label="Today's route">
      {assignment ? <TodaysRoute assignment={assignment} /> : <NoRoute {...noRouteProps} />}
      {nextAssignment && <NextRoute route={nextAssignment} stationToday={assignment?.station} />}
    </Card>
  );
}
