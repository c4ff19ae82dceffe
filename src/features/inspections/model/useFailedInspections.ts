import {routes} from '@vanside/contract';
import {useState} from 'react';
import {usePages, useRead} from '@/shared/api';

export interface InspectionFilters {
  date?: string;
  driver?: {id: string; name: string};
  vanId?: string;
}

export const useOpenInspectionCount = () => useRead(routes.countFailedInspections).data?.open;

export function useFailedInspections() {
  const [filters, setFilters] = useState<InspectionFilters>({});
  const {date, driver, vanId} = filters;
  const isFiltered = !!(date || driver || vanId);

  return {
    filters,
    isFiltered,
    filter: (change: InspectionFilters) => setFilters({...filters, ...change}),
    clearFilters: () => setFilters({}),
    inspections: usePages(
      routes.listFailedInspections,
      {query: {date, vanId, driverId: driver?.id, limit: 20}},
      {keepPrevious: true, persist: !isFiltered},
    ),
  };
}
