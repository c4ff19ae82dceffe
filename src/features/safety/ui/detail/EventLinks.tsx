import {
  describeScoreEffect,
  weekInWords,
  weekStartOf,
  type SafetyEventDetail,
} from '@vanside/contract';
import type {LucideIcon} from 'lucide-react-native';
import FilePen from 'lucide-react-native/icons/file-pen';
import Gauge from 'lucide-react-native/icons/gauge';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {Avatar} from '@/components/ui/avatar';
import {Card} from '@/components/ui/card';
import {IconTile} from '@/components/ui/icon-tile';
import {ListRow} from '@/components/ui/list-row';
import {useFleetClock} from '@/shared/lib';
import {useNavigate, type Destination} from '@/shared/navigation';
import {buildDocumentDraft, buildMessageDraft} from '../../model/formatting';

interface LinkRowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  destination: Destination | null;
}

function LinkRow({icon, destination, ...text}: LinkRowProps) {
  const {open} = useNavigate();
  return (
    <ListRow
      {...text}
      leading={<IconTile icon={icon} />}
      chevron={destination !== null}
      onPress={destination ? () => open(...destination) : undefined}
    />
  );
}

const getThreadDestination = (event: SafetyEventDetail): Destination => [
  'Thread',
  {
    driverId: event.driverId,
    driverName: event.driverName,
    kind: 'Dispatch',
    draft: buildMessageDraft(event),
  },
];

export function DriverLinks({event}: {event: SafetyEventDetail}) {
  const {today} = useFleetClock();
  const weekStart = weekStartOf(event.date);
  return (
    <Card divided>
      <LinkRow
        icon={Gauge}
        title={weekInWords(weekStart, today)}
        subtitle={describeScoreEffect(event, 'driver')}
        destination={event.score && ['Score', {weekStart}]}
      />
      <LinkRow
        icon={MessageCircle}
        title="Ask dispatch about this"
        destination={getThreadDestination(event)}
      />
    </Card>
  );
}

export function StaffLinks({event}: {event: SafetyEventDetail}) {
  const clock = useFleetClock();
  const {open} = useNavigate();
  const {driverId, driverName, reviewedAt} = event;
  const weekStart = weekStartOf(event.date);
  const documentDraft = {driverId, body: buildDocumentDraft(event, clock)};

  return (
    <>
      <Card divided>
        <ListRow
          chevron
          leading={<Avatar name={driverName} />}
          title={driverName}
          subtitle={
            reviewedAt ? `Reviewed · ${clock.dayAndTimeOf(reviewedAt)}` : "Hasn't reviewed it yet"
          }
          onPress={() => open('SafetyEvents', {driverId})}
        />
        <LinkRow
          icon={Gauge}
          title={weekInWords(weekStart, clock.today)}
          subtitle={describeScoreEffect(event, 'staff')}
          destination={event.score && ['DriverScore', {driverId, weekStart}]}
        />
      </Card>
      <Card divided>
        <LinkRow
          icon={MessageCircle}
          title="Message the driver"
          destination={getThreadDestination(event)}
        />
        {!event.dismissedAt && (
          <LinkRow
            icon={FilePen}
            title="Start a write-up"
            destination={['IssueDocument', {...documentDraft, kind: 'WriteUp'}]}
          />
        )}
        {!event.dismissedAt && (
          <LinkRow
            icon={ListChecks}
            title="Start a corrective action plan"
            destination={['IssueDocument', {...documentDraft, kind: 'CorrectiveAction'}]}
          />
        )}
      </Card>
    </>
  );
}
