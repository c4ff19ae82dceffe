import {dateInWords} from '@vanside/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {View} from 'react-native';
import {ChipGroup} from '@/components/ui/chip';
import {IconButton} from '@/components/ui/icon-button';
import {SearchInput} from '@/components/ui/search-input';
import {SectionTitle} from '@/components/ui/section-title';
import {StatRow} from '@/components/ui/stat-row';
import {NotificationPermissionBanner} from '@/entities/notification';
import type {Roster} from '../model/useRoster';

export function RosterSummary({roster}: {roster: Roster}) {
  const {summary, today, date, isToday, group, setGroup, search, setSearch, showDay} = roster;
  const showsFilters = roster.hasDrivers || search !== '' || group !== 'all';
  return (
    <>
      <NotificationPermissionBanner />
      {!isToday && (
        <SectionTitle
          title={dateInWords(date, 'dddd, MMMM D')}
          action={{label: 'Back to today', onPress: () => showDay(today)}}
        />
      )}
      {summary && showsFilters && (
        <>
          <StatRow
            stats={summary.stats.map(stat => ({
              ...stat,
              selected: stat.group === group,
              onPress: () => setGroup(stat.group === group ? 'all' : stat.group),
            }))}
          />
          <View className="flex-row items-center gap-2">
            <View className="flex-1">
              <SearchInput
                value={search}
                onChangeText={setSearch}
                placeholder="Name, route or van"
              />
            </View>
            <IconButton
              variant="tinted"
              icon={CalendarDays}
              label="Choose a day"
              onPress={() => roster.setSheet({kind: 'day'})}
            />
          </View>
          <ChipGroup label="Show" options={summary.chips} value={group} onChange={setGroup} />
        </>
      )}
    </>
  );
}
