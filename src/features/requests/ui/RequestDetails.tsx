import {awaitsDecision, type HrRequest, type OtherAbsence} from '@vanside/contract';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {Avatar} from '@/components/ui/avatar';
import {Button} from '@/components/ui/button';
import {Card, Divider} from '@/components/ui/card';
import {ListRow} from '@/components/ui/list-row';
import {Text} from '@/components/ui/text';
import {useFleetClock} from '@/shared/lib';
import {useNavigate} from '@/shared/navigation';
import {TextSection} from '@/shared/ui/TextSection';
import {OthersOff} from './OthersOff';
import {DriverRequestRow, ReviewerRequestRow} from './RequestRows';

function DecisionCard({request}: {request: HrRequest}) {
  const {status, reviewerName, reviewerComment, decidedAt} = request;
  const {dayAndTimeOf} = useFleetClock();
  if (!reviewerName || !decidedAt) return null;
  return (
    <Card>
      <ListRow
        leading={<Avatar name={reviewerName} />}
        title={`${status} by ${reviewerName}`}
        subtitle={dayAndTimeOf(decidedAt)}
      />
      {!!reviewerComment && <Text variant="reading">{reviewerComment}</Text>}
    </Card>
  );
}

interface RequestDetailsProps {
  request: HrRequest;
  othersOff?: OtherAbsence[];
  isDriver: boolean;
}

export function RequestDetails({request, othersOff, isDriver}: RequestDetailsProps) {
  const {open} = useNavigate();
  // Account deletion keeps the dates of approved leave and empties its `reason`.
  const isDriverDeleted = request.reason === '';

  return (
    <>
      <Card>
        {isDriver ? (
          <DriverRequestRow request={request} />
        ) : (
          <ReviewerRequestRow request={request} />
        )}
        {!isDriverDeleted && (
          <>
            <Divider />
            <TextSection title="Reason" text={request.reason} />
          </>
        )}
        {othersOff && !!request.startDate && awaitsDecision(request) && (
          <OthersOff absences={othersOff} />
        )}
      </Card>
      <DecisionCard request={request} />
      {!isDriverDeleted && (
        <Button
          variant="outline"
          icon={MessageCircle}
          label={isDriver ? 'Message HR' : 'Message the driver'}
          onPress={() => open('Thread', {driverId: request.driverId, kind: 'HR'})}
        />
      )}
    </>
  );
}
