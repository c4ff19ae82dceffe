import type {ThreadKind} from '@vanside/contract';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {ScrollView} from 'react-native';
import {Spinner} from '@/components/ui/spinner';
import {useMe} from '@/shared/auth';
import {EmptyState} from '@/shared/ui/EmptyState';
import {QueryView, type QueryState} from '@/shared/ui/QueryView';

const DRIVER_HINTS = {
  Dispatch: 'Ask about your route or your van, or send a photo.',
  HR: 'Ask about pay or leave, or anything you would rather keep private.',
};
const STAFF_HINT = 'Write the first one. It goes to this driver alone.';

/** The loading, error, offline and empty states of a thread with no rows. */
export function EmptyThread({kind, query}: {kind: ThreadKind; query: QueryState<unknown>}) {
  const hint = useMe().role === 'Driver' ? DRIVER_HINTS[kind] : STAFF_HINT;
  return (
    <ScrollView tabIndex={0} contentContainerClassName="grow justify-center px-5">
      <QueryView query={query} skeleton={<Spinner label="Loading messages" />}>
        {() => <EmptyState icon={MessageCircle} title="No messages yet" message={hint} />}
      </QueryView>
    </ScrollView>
  );
}
