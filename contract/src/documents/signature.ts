/** A mark smaller than this, in points on the pad or pixels in the image, is not a signature. */
export const SIGNATURE_MIN_SPAN = 24;

// A fingertip wobbles this far during a tap.
const DOT_SPAN = 4;

type Points = readonly {x: number; y: number}[];

function spanOf(points: Points): number {
  const spread = (values: number[]) => Math.max(...values) - Math.min(...values);
  return Math.max(spread(points.map(({x}) => x)), spread(points.map(({y}) => y)));
}

/** Whether the strokes on a pad amount to more than taps. */
export function isSignature(strokes: readonly Points[]): boolean {
  const lines = strokes.filter(stroke => spanOf(stroke) > DOT_SPAN);
  return spanOf(lines.flat()) >= SIGNATURE_MIN_SPAN;
}
