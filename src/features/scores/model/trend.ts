import {addDays, countOf, dateInWords, daysBetween} from '@vanside/contract';

const WEEKS_PER_PAGE = 12;

export interface TrendWeek {
  weekStart: string;
  overall: number | null;
}

export const addWeeks = (weekStart: string, weekCount: number) => addDays(weekStart, weekCount * 7);

/** The 12-week page that contains `selectedWeek`, oldest first. Pages count back from `latestWeek`. */
export function buildTrend(
  scores: TrendWeek[],
  {selectedWeek, latestWeek}: {selectedWeek: string; latestWeek: string},
): TrendWeek[] {
  const pageIndex = Math.floor(daysBetween(selectedWeek, latestWeek) / 7 / WEEKS_PER_PAGE);
  const endWeek =
    selectedWeek > latestWeek ? selectedWeek : addWeeks(latestWeek, -pageIndex * WEEKS_PER_PAGE);
  return Array.from({length: WEEKS_PER_PAGE}, (_, index) => {
    const weekStart = addWeeks(endWeek, index + 1 - WEEKS_PER_PAGE);
    const overall = scores.find(score => score.weekStart === weekStart)?.overall ?? null;
    return {weekStart, overall};
  });
}

const selectScoredWeeks = (weeks: TrendWeek[]) =>
  weeks.flatMap(({weekStart, overall}) => (overall === null ? [] : {weekStart, overall}));

/** The rounded mean of the scored weeks, or undefined with fewer than two. */
export function getTrendAverage(weeks: TrendWeek[]): number | undefined {
  const scoredWeeks = selectScoredWeeks(weeks);
  if (scoredWeeks.length < 2) return undefined;
  return Math.round(scoredWeeks.reduce((sum, {overall}) => sum + overall, 0) / scoredWeeks.length);
}

const formatWeekScore = ({overall, weekStart}: TrendWeek) =>
  `${overall} in the week of ${dateInWords(weekStart, 'MMMM D')}`;

/** The graph's accessibility label. */
export function formatTrendSummary(weeks: TrendWeek[]): string {
  const scoredWeeks = selectScoredWeeks(weeks);
  const first = scoredWeeks[0];
  const last = scoredWeeks.at(-1);
  if (!first || !last) return 'No scores in these weeks.';
  if (first === last) return `One score: ${formatWeekScore(first)}.`;

  const overalls = scoredWeeks.map(({overall}) => overall);
  const sentences = [
    `From ${formatWeekScore(first)} to ${formatWeekScore(last)}.`,
    `Lowest ${Math.min(...overalls)}, highest ${Math.max(...overalls)}.`,
  ];
  const gapCount = weeks.length - scoredWeeks.length;
  if (gapCount > 0) sentences.push(`${countOf(gapCount, 'week')} without a score.`);
  return sentences.join(' ');
}
