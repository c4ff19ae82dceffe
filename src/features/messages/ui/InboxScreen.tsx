import CheckCheck from 'lucide-react-native/icons/check-check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Search from 'lucide-react-native/icons/search';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type {ComponentProps} from 'react';
import {ChipGroup} from '@/components/ui/chip';
import {Fab} from '@/components/ui/fab';
import {IconButton} from '@/components/ui/icon-button';
import {SearchInput} from '@/components/ui/search-input';
import {DriverSheet} from '@/entities/person';
import {EmptyState} from '@/shared/ui/EmptyState';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import type {InboxFilterName} from '../model/inboxFilters';
import {useInbox} from '../model/useInbox';
import {InboxRow} from './InboxRow';

const NO_DRIVERS = {
  title: 'No drivers yet',
  message: 'Add drivers on Roster, and each gets a thread here.',
};

const EMPTY_STATES: Record<InboxFilterName | 'search', ComponentProps<typeof EmptyState>> = {
  all: NO_DRIVERS,
  hr: NO_DRIVERS,
  unread: {icon: CheckCheck, title: 'All caught up', message: 'Every message has been read.'},
  awaitingReply: {
    icon: CheckCheck,
    title: 'Nobody is waiting',
    message: 'Every driver has had an answer.',
  },
  search: {
    icon: Search,
    title: 'No matches',
    message: "Try a driver's name, or a word from a message.",
  },
};

export function InboxScreen() {
  const inbox = useInbox();
  return (
    <Screen
      title="Inbox"
      subtitle={inbox.subtitle}
      scroll={false}
      actions={
        <IconButton
          variant="header"
          icon={Megaphone}
          label="Announcements"
          onPress={inbox.openAnnouncements}
        />
      }
      fab={
        <Fab
          icon={SquarePen}
          label="New message"
          onPress={() => inbox.setIsDriverPickerOpen(true)}
        />
      }>
      <PagedList
        query={inbox.threads}
        keyOf={thread => thread.id}
        header={
          <>
            <SearchInput
              value={inbox.searchText}
              onChangeText={inbox.setSearchText}
              placeholder="Name or message"
            />
            <ChipGroup
              label="Show"
              options={inbox.filterOptions}
              value={inbox.filter}
              onChange={inbox.setFilter}
            />
          </>
        }
        empty={<EmptyState {...EMPTY_STATES[inbox.isSearching ? 'search' : inbox.filter]} />}
        renderItem={thread => (
          <InboxRow
            thread={thread}
            isSearchResult={inbox.isSearching}
            onPress={() => inbox.openThread(thread)}
          />
        )}
      />
      <DriverSheet
        title="New message"
        open={inbox.isDriverPickerOpen}
        onClose={() => inbox.setIsDriverPickerOpen(false)}
        onPick={inbox.startThread}
      />
    </Screen>
  );
}
