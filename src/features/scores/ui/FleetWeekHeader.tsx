import {Banner} from '@/components/ui/banner';
import {SearchInput} from '@/components/ui/search-input';
import {StatRow} from '@/components/ui/stat-row';
import {TIER_TONES} from '@/entities/score';
import type {FleetWeekState} from '../model/useFleetWeek';
import {WeekPager} from './WeekPager';

export function FleetWeekHeader({state}: {state: FleetWeekState}) {
  const {pager, tierCounts, tierFilter, toggleTierFilter, confirmNoEvents} = state;
  return (
    <>
      {pager && <WeekPager pager={pager} />}
      {tierCounts && (
        <StatRow
          stats={tierCounts.map(({tier, count}) => ({
            label: tier,
            value: count,
            tone: TIER_TONES[tier],
            selected: tier === tierFilter,
            onPress: () => toggleTierFilter(tier),
          }))}
        />
      )}
      {confirmNoEvents && (
        <Banner
          tone="caution"
          title="No safety events on file for this week"
          message="Some scores wait for a count. Import the week's events under Safety, or say that there were none."
          action={{label: 'There were no events', onPress: confirmNoEvents}}
        />
      )}
      <SearchInput
        value={state.search}
        onChangeText={state.setSearch}
        placeholder="Driver's name"
      />
    </>
  );
}
