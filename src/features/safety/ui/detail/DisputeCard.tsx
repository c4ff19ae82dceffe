import type {SafetyEventDetail} from '@vanside/contract';
import {View} from 'react-native';
import {Badge} from '@/components/ui/badge';
import {Card} from '@/components/ui/card';
import {Text} from '@/components/ui/text';
import {useFleetClock} from '@/shared/lib';
import {STATE_STYLES} from '../appearance';

interface StatementProps {
  state: SafetyEventDetail['state'];
  author: string | null;
  createdAt: string;
  text: string | null;
}

function Statement({state, author, createdAt, text}: StatementProps) {
  const clock = useFleetClock();
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Badge label={state} {...STATE_STYLES[state]} />
        <Text variant="small" className="shrink">
          {author} · {clock.timeOrDayOf(createdAt)}
        </Text>
      </View>
      <Text>{text}</Text>
    </View>
  );
}

/** The driver's dispute and the staff decision, whichever of them exist. */
export function DisputeCard({event, isStaff}: {event: SafetyEventDetail; isStaff: boolean}) {
  const decidedAt = event.dismissedAt ?? event.upheldAt;
  if (!event.disputedAt && !decidedAt) return null;
  return (
    <Card divided>
      {!!event.disputedAt && (
        <Statement
          state="Disputed"
          author={isStaff ? event.driverName : 'You'}
          createdAt={event.disputedAt}
          text={event.disputeReason}
        />
      )}
      {!!decidedAt && (
        <Statement
          state={event.state}
          author={event.deciderName}
          createdAt={decidedAt}
          text={event.decisionComment}
        />
      )}
      {!decidedAt && !isStaff && (
        <Text variant="small">Dispatch has your dispute. Their answer will show here.</Text>
      )}
    </Card>
  );
}
