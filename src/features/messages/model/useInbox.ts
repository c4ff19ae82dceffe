import {countOf, deskOf, routes, type Thread} from '@vanside/contract';
import {useState} from 'react';
import {useDebounce} from 'use-debounce';
import type {Choice} from '@/components/ui/chip';
import {useRead} from '@/shared/api';
import {useMe} from '@/shared/auth';
import {useNavigate} from '@/shared/navigation';
import {QUERY_BY_FILTER, getMatchSeq, type InboxFilterName} from './inboxFilters';
import {useThreads} from './useThreads';

const SEARCH_DEBOUNCE_MS = 250;
const HR_FILTER_OPTION = {value: 'hr', label: 'HR'} as const;

export function useInbox() {
  const {role, fleet} = useMe();
  const {open} = useNavigate();
  const [filter, setFilter] = useState<InboxFilterName>(role === 'HR' ? 'hr' : 'all');
  const [searchText, setSearchText] = useState('');
  const [isDriverPickerOpen, setIsDriverPickerOpen] = useState(false);
  const [search] = useDebounce(searchText.trim() || undefined, SEARCH_DEBOUNCE_MS);
  const threads = useThreads({...QUERY_BY_FILTER[filter], search});
  const counts = useRead(routes.getInboxCounts).data;

  const commonOptions: Choice<InboxFilterName>[] = [
    {value: 'all', label: 'All'},
    {value: 'unread', label: 'Unread', count: counts?.unread},
    {value: 'awaitingReply', label: 'Awaiting reply', count: counts?.awaitingReply},
  ];

  return {
    threads,
    subtitle: counts?.awaitingReply
      ? `${countOf(counts.awaitingReply, 'driver')} awaiting a reply`
      : fleet.name,
    filterOptions: role === 'HR' ? [HR_FILTER_OPTION, ...commonOptions] : commonOptions,
    filter,
    setFilter,
    searchText,
    setSearchText,
    isSearching: !!search,
    isDriverPickerOpen,
    setIsDriverPickerOpen,
    openThread: (thread: Thread) =>
      open('Thread', {threadId: thread.id, matchSeq: getMatchSeq(thread)}),
    startThread: (driver: {id: string; name: string}) =>
      open('Thread', {driverId: driver.id, driverName: driver.name, kind: deskOf(role)}),
    openAnnouncements: () => open('Announcements'),
  };
}
