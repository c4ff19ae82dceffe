import {routes, weekInWords, type DriverWeek, type Tier} from '@vanside/contract';
import {useMemo, useState} from 'react';
import {useRead} from '@/shared/api';
import {useToday} from '@/shared/lib';
import {useNavigate} from '@/shared/navigation';
import {addWeeks} from './trend';
import {useConfirmNoEvents} from './useConfirmNoEvents';
import type {ScoreFormTarget} from './useScoreForm';
import {buildWeekTable, countByTier, hasPublishedScore} from './weekTable';

export type FleetWeekState = ReturnType<typeof useFleetWeek>;

export function useFleetWeek() {
  const {open} = useNavigate();
  const today = useToday();
  const confirmNoEvents = useConfirmNoEvents();
  // While selectedWeek is undefined, the server returns the latest week that has scores.
  const [selectedWeek, setSelectedWeek] = useState<string>();
  const [tierFilter, setTierFilter] = useState<Tier>();
  const [search, setSearch] = useState('');
  const [formTarget, setFormTarget] = useState<ScoreFormTarget>();

  const query = useRead(routes.getScoreWeek, {query: {weekStart: selectedWeek}});
  const drivers = query.data?.drivers;
  const weekStart = selectedWeek ?? query.data?.weekStart;
  const rows = useMemo(
    () => drivers && buildWeekTable(drivers, {tier: tierFilter, search}),
    [drivers, tierFilter, search],
  );

  function selectWeek(week: string | undefined) {
    setSelectedWeek(week);
    setTierFilter(undefined);
  }

  function buildPager(week: string) {
    const nextWeek = addWeeks(week, 1);
    return {
      title: weekInWords(week, today),
      selectPreviousWeek: () => selectWeek(addWeeks(week, -1)),
      selectNextWeek: nextWeek <= today ? () => selectWeek(nextWeek) : undefined,
    };
  }

  function openDriver(driver: DriverWeek) {
    if (hasPublishedScore(driver)) open('DriverScore', {driverId: driver.driverId, weekStart});
    else if (weekStart) setFormTarget({...driver, weekStart});
  }

  function openImport() {
    selectWeek(undefined);
    open('Import', {kind: 'scores'});
  }

  return {
    query,
    rows,
    pager: weekStart === undefined ? undefined : buildPager(weekStart),
    tierCounts: drivers?.some(hasPublishedScore) ? countByTier(drivers) : undefined,
    tierFilter,
    toggleTierFilter: (tier: Tier) => setTierFilter(tier === tierFilter ? undefined : tier),
    search,
    setSearch,
    confirmNoEvents:
      weekStart && query.data?.awaitsNoEvents ? () => confirmNoEvents(weekStart) : undefined,
    formTarget,
    closeForm: () => setFormTarget(undefined),
    openDriver,
    openImport,
  };
}
