import {Banner} from '@/components/ui/banner';
import {SearchInput} from '@/components/ui/search-input';
import {StatRow} from '@/components/ui/stat-row';
import {Text} from '@/components/ui/text';
import {TIER_TONES} from '@/entities/score';
import type {FleetWeekState} from '../model/useFleetWeek';
import {WeekArrows} from './WeekArrows';

export function FleetWeekHeader({state}: {state: FleetWeekState}) {
  const {pager, tierCounts, tierFilter, toggleTierFilter, confirmNoEvents} = state;
  return (
    <>
      {pager && (
        <WeekArrows pager={pager} variant="tinted">
          <Text
            variant="button"
            tone="ink"
            role="heading"
            aria-level={2}
            className="flex-1 text-center">
            {pager.title}
          </Text>
        </WeekArrows>
      )}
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
