import Search from 'lucide-react-native/icons/search';
import Upload from 'lucide-react-native/icons/upload';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import Users from 'lucide-react-native/icons/users';
import {Fab} from '@/components/ui/fab';
import {IconButton} from '@/components/ui/icon-button';
import {NotificationBell} from '@/entities/notification';
import {useNavigate} from '@/shared/navigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ItemList} from '@/shared/ui/ItemList';
import {Screen} from '@/shared/ui/Screen';
import {FILTERS} from '../model/filters';
import {useRoster} from '../model/useRoster';
import {RosterRow} from './RosterRow';
import {RosterSheets} from './RosterSheets';
import {RosterSummary} from './RosterSummary';

export function RosterScreen() {
  const roster = useRoster();
  const {query, visibleEntries, isToday, hasDrivers, group, search, setSheet, showEveryone} =
    roster;
  const {open} = useNavigate();

  return (
    <Screen
      title="Roster"
      subtitle={roster.subtitle}
      scroll={false}
      actions={
        <>
          <IconButton
            variant="header"
            icon={Upload}
            label="Import"
            onPress={() => setSheet({kind: 'import'})}
          />
          <NotificationBell />
        </>
      }
      fab={
        <Fab icon={UserRoundPlus} label="Add a person" onPress={() => setSheet({kind: 'add'})} />
      }>
      <ItemList
        items={visibleEntries}
        query={query}
        keyOf={entry => entry.id}
        sectionOf={roster.getSectionTitle}
        renderItem={entry => <RosterRow entry={entry} isToday={isToday} onOpenSheet={setSheet} />}
        header={<RosterSummary roster={roster} />}
        empty={
          <EmptyState
            icon={search ? Search : Users}
            title={search ? 'No matches' : FILTERS[group].nobody}
            action={{label: 'Show everyone', onPress: showEveryone}}
          />
        }
        footer={
          !hasDrivers &&
          !!visibleEntries?.length && (
            <EmptyState
              icon={Users}
              title="No drivers yet"
              message="Import your list, or add them one by one."
              action={{label: 'Import drivers', onPress: () => open('Import', {kind: 'roster'})}}
            />
          )
        }
      />
      <RosterSheets roster={roster} />
    </Screen>
  );
}
