import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Search from 'lucide-react-native/icons/search';
import Upload from 'lucide-react-native/icons/upload';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import Users from 'lucide-react-native/icons/users';
import {Fab} from '@/components/ui/fab';
import {IconButton} from '@/components/ui/icon-button';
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
  const {query, shown, isToday, hasDrivers, group, search, setSheet, showEveryone} = roster;
  const addPerson = () => setSheet({kind: 'add'});

  return (
    <Screen
      title="Roster"
      subtitle={roster.subtitle}
      scroll={false}
      actions={
        <>
          <IconButton
            variant="header"
            icon={CalendarDays}
            label="Choose a day"
            onPress={() => setSheet({kind: 'day'})}
          />
          <IconButton
            variant="header"
            icon={Upload}
            label="Import"
            onPress={() => setSheet({kind: 'import'})}
          />
        </>
      }
      fab={<Fab icon={UserRoundPlus} label="Add a person" onPress={addPerson} />}>
      <ItemList
        items={shown}
        query={query}
        keyOf={entry => entry.id}
        renderItem={entry => <RosterRow entry={entry} isToday={isToday} onOffer={setSheet} />}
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
          !!shown?.length && (
            <EmptyState
              icon={Users}
              title="No drivers yet"
              message="Add them one by one, or import your roster file with the arrow above."
              action={{label: 'Add a driver', onPress: addPerson}}
            />
          )
        }
      />
      <RosterSheets roster={roster} />
    </Screen>
  );
}
