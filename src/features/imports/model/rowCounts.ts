import {countOf, formatNumber, type ImportKind, type RowCounts} from '@vanside/contract';
import {KIND_LABELS} from './kindLabels';

/** "41 new · 2 changed · 2 left out". */
export function formatRowCounts(counts: RowCounts): string {
  return [
    {count: counts.new, label: 'new'},
    {count: counts.changed, label: 'changed'},
    {count: counts.unchanged, label: 'unchanged'},
    {count: counts.incomplete, label: 'incomplete'},
    {count: counts.problem, label: 'left out'},
  ]
    .filter(({count}) => count > 0)
    .map(({count, label}) => `${formatNumber(count)} ${label}`)
    .join(' · ');
}

export const hasValidRows = (counts: RowCounts) =>
  counts.new + counts.changed + counts.unchanged + counts.incomplete > 0;

/** "Publish 43, leave out 2". */
export function formatApplyLabel(kind: ImportKind, counts: RowCounts): string {
  if (!hasValidRows(counts)) return 'No rows are ready';

  const readyCount = counts.new + counts.changed;
  const parts: string[] = [];
  if (readyCount > 0) {
    parts.push(`${KIND_LABELS[kind].applyVerb} ${formatNumber(readyCount)}`);
    if (counts.incomplete > 0) parts.push(`hold ${formatNumber(counts.incomplete)}`);
  } else if (counts.incomplete > 0) {
    parts.push(`Save and hold ${formatNumber(counts.incomplete)}`);
  } else {
    parts.push('Change nothing');
  }
  if (counts.problem > 0) parts.push(`leave out ${formatNumber(counts.problem)}`);
  return parts.join(', ');
}

export function formatImportResult(counts: RowCounts): string {
  if (counts.incomplete > 0) {
    return `${countOf(counts.incomplete, 'row is', 'rows are')} held back from drivers until complete. Add the rest from another file, or type it in.`;
  }
  return counts.new + counts.changed > 0 ? 'The changes are live.' : 'It held nothing new.';
}
