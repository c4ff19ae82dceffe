import {countOf} from '@vanside/contract';

/** An undefined `count` has not loaded, so it must not be reported as zero. */
export function formatReviewsSummary(panelCounts: {noun: string; count?: number}[]): string {
  const parts = panelCounts.flatMap(({noun, count}) => (count ? countOf(count, noun) : []));
  if (parts.length > 0) return parts.join(' · ');
  return panelCounts.every(({count}) => count === 0) ? 'Nothing waiting' : 'From your drivers';
}
