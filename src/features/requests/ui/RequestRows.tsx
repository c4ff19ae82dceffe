import {awaitsDecision, type HrRequest} from '@vanside/contract';
import {Avatar} from '@/components/ui/avatar';
import {Badge} from '@/components/ui/badge';
import {IconTile} from '@/components/ui/icon-tile';
import {ListRow} from '@/components/ui/list-row';
import {REQUEST_TYPE_DISPLAY} from '../model/requestTypes';
import {useRequestDates} from '../model/useRequestDates';

const STATUS_TONES = {Pending: 'caution', Approved: 'good', Denied: 'danger'} as const;
const TYPE_TONES = {CallOut: 'danger', TimeOff: 'action', Concern: 'info'} as const;

interface RequestRowProps {
  request: HrRequest;
  onPress?: () => void;
}

function RequestBadge({request: {status, cancelledAt}}: {request: HrRequest}) {
  return cancelledAt ? (
    <Badge label="Cancelled" />
  ) : (
    <Badge tone={STATUS_TONES[status]} label={status} />
  );
}

export function DriverRequestRow({request, onPress}: RequestRowProps) {
  const {label, icon} = REQUEST_TYPE_DISPLAY[request.type];
  const dates = useRequestDates(request);
  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={label}
      subtitle={dates}
      trailing={<RequestBadge request={request} />}
      onPress={onPress}
    />
  );
}

/** The badge shows the `type` of a pending request, and the `status` of any other. */
export function ReviewerRequestRow({request, onPress}: RequestRowProps) {
  const {driverName, type} = request;
  const {label} = REQUEST_TYPE_DISPLAY[type];
  const dates = useRequestDates(request);
  const isPending = awaitsDecision(request);
  return (
    <ListRow
      leading={<Avatar name={driverName} />}
      title={driverName}
      subtitle={isPending ? dates : `${label}\n${dates}`}
      trailing={
        isPending ? (
          <Badge tone={TYPE_TONES[type]} label={label} />
        ) : (
          <RequestBadge request={request} />
        )
      }
      onPress={onPress}
    />
  );
}
