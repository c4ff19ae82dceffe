// Shared, because Hermes builds a platform formatter on every toLocaleString call.
const numberFormat = new Intl.NumberFormat('en-US');

/** 48312 → "48,312". */
export const formatNumber = (amount: number) => numberFormat.format(amount);

/** "1 bag", "14 bags". */
export function countOf(amount: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(amount)} ${amount === 1 ? singular : plural}`;
}
