import type {FetchStatus} from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactNode} from 'react';
import {SkeletonRows} from '@/components/ui/skeleton';
import {ApiError, messageOf} from '../api/ApiError';
import {EmptyState} from './EmptyState';
import {ErrorState} from './ErrorState';

/** The part of a react-query result that decides what to show. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  fetchStatus: FetchStatus;
  refetch: () => unknown;
}

export const lacksSignal = ({error}: QueryState<unknown>) =>
  error instanceof ApiError && error.isUnreachable;

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data whenever there is any, however old, and otherwise why there is none. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonRows />,
  children,
}: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (!query.error || query.fetchStatus === 'fetching') return skeleton;

  const retry = () => query.refetch();
  if (lacksSignal(query)) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="caution"
        title="You're offline"
        message="This isn't saved on your phone yet. It will load as soon as you have a signal."
        action={{label: 'Try again', onPress: retry}}
      />
    );
  }
  return <ErrorState message={messageOf(query.error)} onRetry={retry} />;
}
