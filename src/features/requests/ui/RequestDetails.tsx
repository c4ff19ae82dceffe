import {awaitsDecision, dateInWords, type HrRequest, type OtherAbsence} from '@vanside/contract';
import Clock from 'lucide-react-native/icons/clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {View} from 'react-native';
import {Avatar} from '@/components/ui/avatar';
import {Banner} from '@/components/ui/banner';
import {Button} from '@/components/ui/button';
import {Card, Divider} from '@/components/ui/card';
import {Fact} from '@/components/ui/fact';
import {ListRow} from '@/components/ui/list-row';
import {Text} from '@/components/ui/text';
import {useFleetClock} from '@/shared/lib';
import {useNavigate} from '@/shared/navigation';
import {TextSection} from '@/shared/ui/TextSection';
import {OthersOff} from './OthersOff';
import {DriverRequestRow, ReviewerRequestRow} from './RequestRows';

const DATE_FORMAT = 'ddd, MMM D, YYYY';

function DateRange({startDate, endDate}: {startDate: string; endDate: string}) {
  if (startDate === endDate) {
    return <Fact label="Day off" value={dateInWords(startDate, DATE_FORMAT)} />;
  }
  return (
    <View className="flex-row flex-wrap gap-x-6 gap-y-2">
      <Fact label="First day off" value={dateInWords(startDate, DATE_FORMAT)} className="grow" />
      <Fact label="Last day off" value={dateInWords(endDate, DATE_FORMAT)} className="grow" />
    </View>
  );
}

function StatusCard({request}: {request: HrRequest}) {
  const {status, reviewerName, reviewerComment, decidedAt, cancelledAt} = request;
  const {dayAndTimeOf} = useFleetClock();
  if (cancelledAt) {
    return (
      <Card>
        <ListRow
          leading={<Avatar name={request.driverName} />}
          title={`Cancelled by ${request.driverName}`}
          subtitle={dayAndTimeOf(cancelledAt)}
        />
      </Card>
    );
  }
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
  const {driverId, driverName, startDate, endDate} = request;
  const {open} = useNavigate();
  const isPending = awaitsDecision(request);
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
        {!!startDate && !!endDate && (
          <>
            <Divider />
            <DateRange startDate={startDate} endDate={endDate} />
          </>
        )}
        {!isDriverDeleted && (
          <>
            <Divider />
            <TextSection title="Reason" text={request.reason} />
          </>
        )}
        {othersOff && !!startDate && isPending && <OthersOff absences={othersOff} />}
      </Card>
      <StatusCard request={request} />
      {isDriver && isPending && (
        <Banner
          icon={Clock}
          message="Waiting for HR. You'll get a notification when they answer."
        />
      )}
      {!isDriverDeleted && (
        <Button
          variant="outline"
          icon={MessageCircle}
          label={isDriver ? 'Message HR' : 'Message the driver'}
          onPress={() => open('Thread', {driverId, driverName, kind: 'HR'})}
        />
      )}
    </>
  );
}
