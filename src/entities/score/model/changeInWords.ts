/** "Up 3 from last week". */
export function changeInWords(points: number, since = 'last week'): string {
  if (points === 0) return `Same as ${since}`;
  return `${points > 0 ? 'Up' : 'Down'} ${Math.abs(points)} from ${since}`;
}
