import {MINUTE_MS, timeInWords, type Assignment} from '@vanside/contract';
import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {View} from 'react-native';
import {Badge} from '@/components/ui/badge';
import {Divider} from '@/components/ui/card';
import {Fact} from '@/components/ui/fact';
import {Text} from '@/components/ui/text';
import {useFleetClock, useNow} from '@/shared/lib';
import {timeUntilShift} from '../model/words';

// A longer code would not fit across a small phone in the largest type.
const DISPLAY_CHARS = 7;
const URGENT_THRESHOLD_MS = 15 * MINUTE_MS;

function Countdown({date, shiftStart}: Assignment) {
  const remainingMs = useFleetClock().instantOf({date, time: shiftStart}) - useNow();
  const isUrgent = remainingMs > 0 && remainingMs <= URGENT_THRESHOLD_MS;
  return (
    <Badge
      tone={isUrgent ? 'caution' : 'action'}
      icon={Clock}
      label={timeUntilShift(remainingMs)}
    />
  );
}

export function TodaysRoute({assignment}: {assignment: Assignment}) {
  const {routeCode, shiftStart, station, wave, vanId, staging, version, updatedAt} = assignment;
  const clock = useFleetClock();
  const facts = Object.entries({Station: station, Wave: wave, Van: vanId, Staging: staging});

  return (
    <>
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="overline">Today's route</Text>
          <Countdown {...assignment} />
        </View>
        <View className="-mb-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text
            variant={routeCode.length > DISPLAY_CHARS ? 'figure' : 'display'}
            className="max-w-full">
            {routeCode}
          </Text>
          <Text variant="title">{timeInWords(shiftStart)}</Text>
        </View>
      </View>
      <Divider />
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        {facts.map(
          ([label, value]) =>
            !!value && <Fact key={label} label={label} value={value} className="grow" />,
        )}
      </View>
      {version > 1 && (
        <Badge tone="info" icon={RefreshCw} label={`Changed: ${clock.dayAndTimeOf(updatedAt)}`} />
      )}
    </>
  );
}
