import {routes, type DocumentFilter} from '@vanside/contract';
import {useState} from 'react';
import type {Choice} from '@/components/ui/chip';
import {useDriverName} from '@/entities/person';
import {usePages, useRead} from '@/shared/api';

export function useFleetDocuments(driverId?: string) {
  const [filter, setFilter] = useState<DocumentFilter>();
  const query = usePages(routes.listDocuments, {query: {driverId, filter}});
  const counts = useRead(routes.countDocuments, {query: {driverId}}).data;
  const driverName = useDriverName(driverId);

  const filterOptions: Choice<DocumentFilter | undefined>[] = [
    {value: undefined, label: 'All'},
    {value: 'pending', label: 'Pending', count: counts?.pending},
    {value: 'overdue', label: 'Overdue', count: counts?.overdue},
    {value: 'declined', label: 'Declined', count: counts?.declined},
    {value: 'signed', label: 'Signed'},
    {value: 'withdrawn', label: 'Withdrawn'},
  ];
  return {query, filterOptions, filter, setFilter, driverName};
}
