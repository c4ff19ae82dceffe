import {SEVERITIES} from '@vanside/contract';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactNode} from 'react';
import {ChipGroup} from '@/components/ui/chip';
import {EmptyState} from '@/shared/ui/EmptyState';
import {PagedList} from '@/shared/ui/PagedList';
import {useEventList} from '../../model/useEventList';
import {EventRow} from './EventRow';

const SEVERITY_OPTIONS = [
  {value: undefined, label: 'All'},
  ...SEVERITIES.map(severity => ({value: severity, label: severity})).reverse(),
];

interface DriverEventListProps {
  weekStart?: string;
  header?: ReactNode;
  /** Refreshes `header` along with the list. */
  onRefresh?: () => Promise<unknown>;
}

export function DriverEventList({weekStart, header, onRefresh}: DriverEventListProps) {
  const {query, filters, isFiltered, updateFilters, clearFilters, getSectionTitle} = useEventList({
    weekStart,
  });
  const emptyText = filters.severity
    ? {
        title: `No ${filters.severity.toLowerCase()} severity events`,
        action: {label: 'Show all', onPress: clearFilters},
      }
    : {
        title: 'No safety events',
        message: weekStart
          ? 'None is on file for this week. If your score counts any, ask dispatch for the details.'
          : "Keep it up. If one is ever recorded, you'll see it here and can give your side.",
      };

  return (
    <PagedList
      query={query}
      keyOf={event => event.id}
      sectionOf={weekStart ? undefined : getSectionTitle}
      renderItem={event => <EventRow event={event} />}
      onRefresh={() => Promise.all([query.refetch(), onRefresh?.()])}
      header={
        <>
          {header}
          {(isFiltered || query.items.length > 0) && (
            <ChipGroup
              label="Severity"
              options={SEVERITY_OPTIONS}
              value={filters.severity}
              onChange={severity => updateFilters({severity})}
            />
          )}
        </>
      }
      empty={<EmptyState icon={ShieldCheck} tone="good" {...emptyText} />}
    />
  );
}
