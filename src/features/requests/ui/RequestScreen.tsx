import {Button} from '@/components/ui/button';
import {useFleetClock} from '@/shared/lib';
import type {ScreenParams} from '@/shared/navigation';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {useRequest} from '../model/useRequest';
import {DecisionButtons} from './DecisionButtons';
import {DecisionSheet} from './DecisionSheet';
import {RequestDetails} from './RequestDetails';

export function RequestScreen({id}: ScreenParams['Request']) {
  const {
    query,
    pendingRequest,
    othersOff,
    isDriver,
    decision,
    setDecision,
    cancelRequest,
    isCancelling,
  } = useRequest(id);
  const {dayAndTimeOf} = useFleetClock();

  return (
    <Screen
      title="Request"
      subtitle={query.data && `Sent · ${dayAndTimeOf(query.data.createdAt)}`}
      onRefresh={query.refetch}
      footer={
        pendingRequest &&
        (isDriver ? (
          <Button
            variant="outline"
            tone="danger"
            label="Cancel request"
            busy={isCancelling}
            onPress={() => void cancelRequest()}
          />
        ) : (
          <DecisionButtons request={pendingRequest} onPress={setDecision} />
        ))
      }>
      <QueryView query={query}>
        {request => <RequestDetails request={request} othersOff={othersOff} isDriver={isDriver} />}
      </QueryView>
      {decision && <DecisionSheet decision={decision} onClose={() => setDecision(undefined)} />}
    </Screen>
  );
}
