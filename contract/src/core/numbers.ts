/** 48312 → "48,312". */
export const withCommas = (amount: number) => amount.toLocaleString('en-US');

/** "1 bag", "14 bags". */
export function countOf(amount: number, singular: string, plural = `${singular}s`): string {
  return `${withCommas(amount)} ${amount === 1 ? singular : plural}`;
}
