import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useState} from 'react';
import {View} from 'react-native';
import {Fab} from '@/components/ui/fab';
import type {ScreenParams} from '@/shared/navigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {PagedList} from '@/shared/ui/PagedList';
import {useEventList} from '../../model/useEventList';
import {AddEventsSheet} from './AddEventsSheet';
import {EventRow} from './EventRow';
import {NewEventSheet} from './NewEventSheet';
import {StaffFilters} from './StaffFilters';

export function StaffEventList({driverId, weekStart}: ScreenParams['SafetyEvents']) {
  const {query, filters, isFiltered, updateFilters, clearFilters, getSectionTitle} = useEventList({
    driverId,
    weekStart,
    disputesFirst: true,
  });
  const [openSheet, setOpenSheet] = useState<'menu' | 'form'>();
  const closeSheet = () => setOpenSheet(undefined);

  const emptyState = isFiltered ? (
    <EmptyState
      icon={Search}
      title="No safety events match"
      action={{label: 'Clear filters', onPress: clearFilters}}
    />
  ) : (
    <EmptyState
      icon={ShieldCheck}
      title="No safety events"
      message="Events from a linked camera system appear here at once. Tap + to import a file or log one yourself."
    />
  );

  return (
    <>
      <PagedList
        query={query}
        keyOf={event => event.id}
        sectionOf={getSectionTitle}
        renderItem={event => <EventRow event={event} showDriver={!driverId} />}
        header={<StaffFilters filters={filters} showDriver={!driverId} onChange={updateFilters} />}
        empty={emptyState}
      />
      <View className="absolute bottom-5 right-5">
        <Fab icon={Plus} label="Add safety events" onPress={() => setOpenSheet('menu')} />
      </View>
      {openSheet === 'menu' && (
        <AddEventsSheet onLogEvent={() => setOpenSheet('form')} onClose={closeSheet} />
      )}
      {openSheet === 'form' && (
        <NewEventSheet driverId={driverId ?? filters.driver?.id} onClose={closeSheet} />
      )}
    </>
  );
}
