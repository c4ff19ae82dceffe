import {useNavigation, type NavigationProp} from '@react-navigation/native';
import {weekInWords, type ScoreEntry} from '@vanside/contract';
import {useEffect} from 'react';
import {useToday} from '@/shared/lib';
import type {ScreenParams} from '@/shared/navigation';
import {addWeeks, buildTrend} from './trend';

interface ScoreQuery {
  /** Newest first. */
  items: ScoreEntry[];
  hasNextPage: boolean;
  isFetching: boolean;
  isError: boolean;
  fetchNextPage(): Promise<void>;
}

export type ScoreReport = NonNullable<ReturnType<typeof useScoreReport>>;

/** The report for `weekParam`, or for the latest week when it is undefined. */
export function useScoreReport(query: ScoreQuery, weekParam: string | undefined) {
  const navigation = useNavigation<NavigationProp<Pick<ScreenParams, 'Score'>>>();
  const today = useToday();
  const {items, hasNextPage, isFetching, isError, fetchNextPage} = query;
  const latestWeek = items[0]?.weekStart;
  const oldestLoadedWeek = items.at(-1)?.weekStart ?? today;
  const trend = latestWeek
    ? buildTrend(items, {selectedWeek: weekParam ?? latestWeek, latestWeek})
    : [];

  const needsNextPage = hasNextPage && trend.some(({weekStart}) => weekStart <= oldestLoadedWeek);
  useEffect(() => {
    if (needsNextPage && !isFetching && !isError) void fetchNextPage();
  }, [needsNextPage, isFetching, isError, fetchNextPage]);

  if (!latestWeek) return undefined;

  const findEntry = (week: string) => items.find(item => item.weekStart === week);
  // The latest week is stored as undefined, so the screen follows a newly published week.
  const selectWeek = (week: string) =>
    navigation.setParams({weekStart: week === latestWeek ? undefined : week});

  const weekStart = weekParam ?? latestWeek;
  const previousWeek = addWeeks(weekStart, -1);
  const entry = findEntry(weekStart);
  const previousOverall = findEntry(previousWeek)?.overall;

  return {
    weekStart,
    title: weekInWords(weekStart, today),
    isLatestWeek: weekStart === latestWeek,
    entry,
    delta:
      entry?.overall == null || previousOverall == null
        ? undefined
        : entry.overall - previousOverall,
    trend,
    selectWeek,
    selectPreviousWeek: weekStart > oldestLoadedWeek ? () => selectWeek(previousWeek) : undefined,
    selectNextWeek: weekStart < latestWeek ? () => selectWeek(addWeeks(weekStart, 1)) : undefined,
  };
}
