import {
  routes,
  weekInWords,
  weekStartOf,
  type SafetyEvent,
  type SafetyEventQuery,
  type SafetyEventState,
  type Severity,
} from '@vanside/contract';
import {useState} from 'react';
import {usePages} from '@/shared/api';
import {useToday} from '@/shared/lib';

export interface EventFilters {
  driver?: {id: string; name: string};
  severity?: Severity;
  state?: SafetyEventState;
}

type ListScope = Pick<SafetyEventQuery, 'driverId' | 'weekStart' | 'disputesFirst'>;

/** `scope` is fixed by the screen; `filters` are chosen by the user. */
export function useEventList(scope: ListScope) {
  const today = useToday();
  const [filters, setFilters] = useState<EventFilters>({});
  const {driver, severity, state} = filters;
  const isFiltered = Boolean(driver || severity || state);
  const query = usePages(
    routes.listSafetyEvents,
    {query: {...scope, driverId: scope.driverId ?? driver?.id, severity, state}},
    {keepPrevious: true, persist: !isFiltered},
  );

  function getSectionTitle(event: SafetyEvent): string {
    if (scope.disputesFirst && event.state === 'Disputed') return 'Waiting for a decision';
    const weekStart = weekStartOf(event.date);
    return weekStart === weekStartOf(today) ? 'This week' : weekInWords(weekStart, today);
  }

  return {
    query,
    filters,
    isFiltered,
    getSectionTitle,
    updateFilters: (change: EventFilters) => setFilters({...filters, ...change}),
    clearFilters: () => setFilters({}),
  };
}
