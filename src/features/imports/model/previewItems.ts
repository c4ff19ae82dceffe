import type {ImportRow, RowStatus} from '@vanside/contract';

const SECTIONS: {status: RowStatus; title: string}[] = [
  {status: 'problem', title: 'Need you'},
  {status: 'incomplete', title: 'Incomplete'},
  {status: 'changed', title: 'Changed'},
  {status: 'new', title: 'Ready'},
  {status: 'unchanged', title: 'Unchanged'},
];

export interface PreviewItem extends ImportRow {
  /** `row` is not unique: a shared route yields one item for each of its drivers. */
  key: string;
  section: string;
}

const hasWarnings = ({warnings = []}: ImportRow) => warnings.length > 0;

/** Groups `rows` by status, then by `group`. Rows with warnings lead their section. */
export function buildPreviewItems(rows: ImportRow[], statusFilter?: RowStatus): PreviewItem[] {
  const itemsBySection = new Map<string, PreviewItem[]>();
  for (const {status, title} of SECTIONS) {
    if (statusFilter && statusFilter !== status) continue;
    for (const [index, row] of rows.entries()) {
      if (row.status !== status) continue;
      const section = row.group ? `${title} · ${row.group}` : title;
      const items = itemsBySection.get(section) ?? [];
      items.push({...row, key: String(index), section});
      itemsBySection.set(section, items);
    }
  }
  return [...itemsBySection.values()].flatMap(items => [
    ...items.filter(hasWarnings),
    ...items.filter(item => !hasWarnings(item)),
  ]);
}
