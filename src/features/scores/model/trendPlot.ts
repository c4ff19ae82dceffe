import {TIERS, TIER_FLOORS} from '@vanside/contract';
import type {TrendWeek} from './trend';

const AXIS_MAX = 100;
// The axis extends below this only to include a lower score.
const DEFAULT_AXIS_MIN = 65;

export interface TrendPoint {
  weekStart: string;
  overall: number;
  x: number;
  y: number;
}

interface PlotArea {
  width: number;
  height: number;
  paddingTop: number;
  paddingBottom: number;
}

export type TrendPlot = ReturnType<typeof plotTrend>;

/** Maps `weeks` to coordinates. A week without a score splits the line into two segments. */
export function plotTrend(
  weeks: TrendWeek[],
  {width, height, paddingTop, paddingBottom}: PlotArea,
) {
  const axisMin = Math.min(DEFAULT_AXIS_MIN, ...weeks.map(({overall}) => overall ?? AXIS_MAX));
  const pixelsPerPoint = (height - paddingTop - paddingBottom) / (AXIS_MAX - axisMin);
  const getX = (index: number) => ((index + 0.5) * width) / weeks.length;
  const getY = (overall: number) => paddingTop + (AXIS_MAX - overall) * pixelsPerPoint;

  const segments: TrendPoint[][] = [[]];
  for (const [index, {weekStart, overall}] of weeks.entries()) {
    if (overall === null) segments.push([]);
    else segments.at(-1)?.push({weekStart, overall, x: getX(index), y: getY(overall)});
  }

  const tierLines = TIERS.filter(tier => TIER_FLOORS[tier] > 0).map(tier => ({
    tier,
    y: getY(TIER_FLOORS[tier]),
  }));
  return {segments: segments.filter(segment => segment.length > 0), tierLines};
}
