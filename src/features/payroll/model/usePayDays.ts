import {routes} from '@vanside/contract';
import {useRead} from '@/shared/api';
import {usePayPeriod} from './usePayPeriod';

const PRESET_LABELS = ['This week', 'Last 2 weeks', 'This month', 'Last month'] as const;

export function usePayDays() {
  const payPeriod = usePayPeriod(PRESET_LABELS);
  return {payPeriod, query: useRead(routes.getMyPayDays, {query: payPeriod.period})};
}
