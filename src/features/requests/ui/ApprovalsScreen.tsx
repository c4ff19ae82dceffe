import {awaitsDecision, countOf, type RequestInContext} from '@vanside/contract';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import {ChipGroup} from '@/components/ui/chip';
import {Text} from '@/components/ui/text';
import {useNavigate} from '@/shared/navigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {useApprovals} from '../model/useApprovals';
import type {DraftDecision} from '../model/useDecisionForm';
import {DecisionButtons} from './DecisionButtons';
import {DecisionSheet} from './DecisionSheet';
import {OthersOff} from './OthersOff';
import {ReviewerRequestRow} from './RequestRows';

interface ApprovalItemProps {
  request: RequestInContext;
  onDecide: (decision: DraftDecision) => void;
}

function ApprovalItem({request, onDecide}: ApprovalItemProps) {
  const {open} = useNavigate();
  return (
    <>
      <ReviewerRequestRow request={request} onPress={() => open('Request', {id: request.id})} />
      {awaitsDecision(request) && (
        <>
          <Text>{request.reason}</Text>
          {!!request.startDate && <OthersOff absences={request.othersOff} maxCount={3} />}
          <DecisionButtons request={request} size="medium" onPress={onDecide} />
        </>
      )}
    </>
  );
}

function formatPendingCount(pendingCount?: number) {
  if (pendingCount === undefined) return undefined;
  return pendingCount > 0 ? `${countOf(pendingCount, 'request')} waiting` : 'Nothing waiting';
}

export function ApprovalsScreen() {
  const {query, pendingCount, typeOptions, typeFilter, setTypeFilter, decision, setDecision} =
    useApprovals();

  return (
    <Screen title="Approvals" subtitle={formatPendingCount(pendingCount)} scroll={false}>
      <PagedList
        query={query}
        layout="cards"
        keyOf={({id}) => id}
        sectionOf={request => (awaitsDecision(request) ? 'Pending' : 'Earlier')}
        header={
          <ChipGroup
            label="Show"
            options={typeOptions}
            value={typeFilter}
            onChange={setTypeFilter}
          />
        }
        renderItem={request => <ApprovalItem request={request} onDecide={setDecision} />}
        empty={
          <EmptyState
            icon={CalendarCheck}
            tone="good"
            title="Nothing to decide"
            message="When a driver sends a request, you'll get a notification and find it here."
          />
        }
      />
      {decision && <DecisionSheet decision={decision} onClose={() => setDecision(undefined)} />}
    </Screen>
  );
}
