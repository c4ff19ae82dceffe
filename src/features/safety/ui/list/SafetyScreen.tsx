import {routes} from '@vanside/contract';
import {useRead} from '@/shared/api';
import {Screen} from '@/shared/ui/Screen';
import {DriverEventList} from './DriverEventList';
import {SummaryCard} from './SummaryCard';

export function SafetyScreen() {
  const {data: summary, refetch} = useRead(routes.getSafetySummary);
  return (
    <Screen title="Safety" subtitle="Your events, and your side of them" scroll={false}>
      <DriverEventList header={summary && <SummaryCard summary={summary} />} onRefresh={refetch} />
    </Screen>
  );
}
