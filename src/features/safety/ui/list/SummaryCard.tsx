import {daysBetween, type SafetySummary} from '@vanside/contract';
import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';
import {Badge} from '@/components/ui/badge';
import {Card} from '@/components/ui/card';
import {Text} from '@/components/ui/text';
import {useToday} from '@/shared/lib';

function DayCount({dayCount}: {dayCount: number}) {
  return (
    <View accessible className="flex-row items-baseline gap-2">
      <Text variant="display">{dayCount}</Text>
      <Text variant="strong" className="shrink">
        {dayCount === 1 ? 'day' : 'days'} since your last event
      </Text>
    </View>
  );
}

export function SummaryCard({summary: {lastEventDate, unreviewedCount}}: {summary: SafetySummary}) {
  const today = useToday();
  if (!lastEventDate) return null;
  return (
    <Card className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="overline">Safe driving</Text>
        {unreviewedCount > 0 ? (
          <Badge tone="action" label={`${unreviewedCount} to review`} />
        ) : (
          <Badge tone="good" icon={Check} label="All reviewed" />
        )}
      </View>
      <DayCount dayCount={Math.max(daysBetween(lastEventDate, today), 0)} />
    </Card>
  );
}
