import {routes, type HrRequest} from '@vanside/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {View} from 'react-native';
import {Button} from '@/components/ui/button';
import {Text} from '@/components/ui/text';
import {usePages} from '@/shared/api';
import {useNavigate} from '@/shared/navigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {DriverRequestRow} from './RequestRows';

function ReviewerComment({request: {reviewerName, reviewerComment}}: {request: HrRequest}) {
  if (!reviewerComment) return null;
  return (
    <View className="gap-0.5 rounded-control bg-page px-3 py-2.5">
      <Text variant="caption">{reviewerName}, HR</Text>
      <Text numberOfLines={3}>{reviewerComment}</Text>
    </View>
  );
}

export function RequestsScreen() {
  const query = usePages(routes.listRequests);
  const {open} = useNavigate();

  return (
    <Screen
      title="Requests"
      scroll={false}
      footer={
        <View className="flex-row flex-wrap gap-3">
          <Button
            variant="outline"
            label="Call out"
            className="grow"
            onPress={() => open('NewRequest', {type: 'CallOut'})}
          />
          <Button label="New request" className="grow-[2]" onPress={() => open('NewRequest')} />
        </View>
      }>
      <PagedList
        query={query}
        layout="cards"
        keyOf={({id}) => id}
        renderItem={request => (
          <>
            <DriverRequestRow request={request} onPress={() => open('Request', {id: request.id})} />
            <ReviewerComment request={request} />
          </>
        )}
        empty={
          <EmptyState
            icon={CalendarDays}
            title="No requests yet"
            message="Ask for time off, call out of a shift, or raise a concern with HR."
          />
        }
      />
    </Screen>
  );
}
