import {countOf, deskOf, routes, type Thread} from '@vanside/contract';
import {useState} from 'react';
import type {Choice} from '@/components/ui/chip';
import {useRead} from '@/shared/api';
import {useMe} from '@/shared/auth';
import {useDebounced} from '@/shared/lib';
import {useNavigate} from '@/shared/navigation';
import {useThreads, type ThreadsQuery} from './useThreads';

const QUERY_BY_FILTER = {
  all: {},
  unread: {filter: 'unread'},
  awaitingReply: {filter: 'awaitingReply'},
  hr: {kind: 'HR'},
} satisfies Record<string, ThreadsQuery>;

export type InboxFilterName = keyof typeof QUERY_BY_FILTER;

export function useInbox() {
  const me = useMe();
  const {open} = useNavigate();
  const [filter, setFilter] = useState<InboxFilterName>('all');
  const [searchText, setSearchText] = useState('');
  const [isDriverPickerOpen, setIsDriverPickerOpen] = useState(false);
  const search = useDebounced(searchText.trim()) || undefined;
  const counts = useRead(routes.getInboxCounts).data;

  const filterOptions: Choice<InboxFilterName>[] = [
    {value: 'all', label: 'All'},
    ...(me.role === 'HR' ? [{value: 'hr', label: 'HR only'} as const] : []),
    {value: 'unread', label: 'Unread', count: counts?.unread},
    {value: 'awaitingReply', label: 'Awaiting reply', count: counts?.awaitingReply},
  ];

  return {
    threads: useThreads({...QUERY_BY_FILTER[filter], search}),
    subtitle: counts?.awaitingReply
      ? `${countOf(counts.awaitingReply, 'driver')} awaiting a reply`
      : me.fleet.name,
    filterOptions,
    filter,
    setFilter,
    searchText,
    setSearchText,
    isSearching: !!search,
    isDriverPickerOpen,
    setIsDriverPickerOpen,
    openThread: ({id, preview, lastSeq}: Thread) =>
      open('Thread', {
        threadId: id,
        ...(preview && preview.seq < lastSeq && {matchSeq: preview.seq}),
      }),
    startThread: (driver: {id: string}) =>
      open('Thread', {driverId: driver.id, kind: deskOf(me.role)}),
    openAnnouncements: () => open('Announcements'),
  };
}
