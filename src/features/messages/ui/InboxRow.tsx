import {isOnlooker, type Role, type Thread} from '@vanside/contract';
import {Avatar} from '@/components/ui/avatar';
import {useMe} from '@/shared/auth';
import {CallButton} from './CallButton';
import {ThreadRow} from './ThreadRow';

function formatSubtitle({kind, driverActive, routeCode, awaitingReply}: Thread, role: Role) {
  const parts = [
    role === 'HR' && kind,
    driverActive ? (routeCode ?? 'No route') : 'No longer driving',
    awaitingReply && !isOnlooker(role, kind) && 'Awaiting reply',
  ];
  return parts.filter(Boolean).join(' · ');
}

interface InboxRowProps {
  thread: Thread;
  isSearchResult: boolean;
  onPress: () => void;
}

export function InboxRow({thread, isSearchResult, onPress}: InboxRowProps) {
  const {role} = useMe();
  const {driverName, driverPhone, unreadCount} = thread;
  return (
    <ThreadRow
      address={thread}
      thread={thread}
      title={driverName}
      subtitle={formatSubtitle(thread, role)}
      previewLineCount={isSearchResult || unreadCount > 0 ? 2 : 1}
      leading={<Avatar name={driverName} />}
      action={<CallButton name={driverName} phone={driverPhone} className="-mr-3" />}
      onPress={onPress}
    />
  );
}
