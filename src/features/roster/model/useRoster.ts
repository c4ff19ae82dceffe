import {routes, type RosterEntry, type RosterGroup} from '@vanside/contract';
import {useDeferredValue, useMemo, useState} from 'react';
import {useRead} from '@/shared/api';
import {useMe} from '@/shared/auth';
import {useFleetClock} from '@/shared/lib';
import {buildSummary, mostPressingFirst, narrowed} from './filters';
import {createSectionTitleGetter} from './sections';

export type RosterSheet =
  {kind: 'add' | 'day' | 'import'} | {kind: 'assign' | 'handOver'; entry: RosterEntry};

const inOrder = ({people}: {people: RosterEntry[]}) => mostPressingFirst(people);

export type Roster = ReturnType<typeof useRoster>;

export function useRoster() {
  const {fleet} = useMe();
  const {today, day} = useFleetClock();
  const [pickedDate, setPickedDate] = useState(today);
  const [group, setGroup] = useState<RosterGroup>('all');
  const [search, setSearch] = useState('');
  const [sheet, setSheet] = useState<RosterSheet>();

  // A roster left open overnight moves on to the new day.
  const date = pickedDate > today ? pickedDate : today;
  const isToday = date === today;
  const query = useRead(routes.getRoster, {query: {date}}, {select: inOrder});
  const people = query.data;
  const deferredSearch = useDeferredValue(search);
  const visibleEntries = useMemo(
    () => people && narrowed(people, group, deferredSearch),
    [people, group, deferredSearch],
  );

  return {
    query,
    subtitle: `${fleet.name} · ${day(date, 'ddd, MMM D')}`,
    today,
    date,
    isToday,
    hasDrivers: people?.some(({role}) => role === 'Driver'),
    summary: useMemo(() => people && buildSummary(people, isToday), [people, isToday]),
    visibleEntries,
    getSectionTitle: useMemo(
      () => createSectionTitleGetter(visibleEntries ?? [], isToday),
      [visibleEntries, isToday],
    ),
    group,
    setGroup,
    search,
    setSearch,
    sheet,
    setSheet,
    showDay: (next: string) => {
      setPickedDate(next);
      setGroup('all');
    },
    showEveryone: () => {
      setGroup('all');
      setSearch('');
    },
  };
}
