import {dateInWords} from '@vanside/contract';
import {ChipGroup} from '@/components/ui/chip';
import {SearchInput} from '@/components/ui/search-input';
import {SectionTitle} from '@/components/ui/section-title';
import {StatRow} from '@/components/ui/stat-row';
import type {Roster} from '../model/useRoster';

export function RosterSummary({roster}: {roster: Roster}) {
  const {summary, today, date, isToday, group, setGroup, search, setSearch, showDay} = roster;
  return (
    <>
      {!isToday && (
        <SectionTitle
          title={dateInWords(date, 'dddd, MMMM D')}
          action={{label: 'Back to today', onPress: () => showDay(today)}}
        />
      )}
      {summary && (
        <>
          <StatRow
            stats={summary.stats.map(stat => ({
              ...stat,
              selected: stat.group === group,
              onPress: () => setGroup(stat.group === group ? 'all' : stat.group),
            }))}
          />
          <SearchInput value={search} onChangeText={setSearch} placeholder="Name, route or van" />
          <ChipGroup label="Show" options={summary.chips} value={group} onChange={setGroup} />
        </>
      )}
    </>
  );
}
