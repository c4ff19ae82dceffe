import type {IssuedDocument} from '@vanside/contract';
import {Badge} from '@/components/ui/badge';
import {useToday} from '@/shared/lib';

export type DocumentStatusFields = Partial<
  Pick<IssuedDocument, 'signedAt' | 'withdrawnAt' | 'declinedAt' | 'dueDate'>
>;

export function DocumentBadge({document}: {document: DocumentStatusFields}) {
  const today = useToday();
  if (document.signedAt) return <Badge tone="good" label="Signed" />;
  if (document.withdrawnAt) return <Badge label="Withdrawn" />;
  if (document.declinedAt) return <Badge tone="danger" label="Declined" />;
  if (document.dueDate && document.dueDate < today) return <Badge tone="danger" label="Overdue" />;
  return <Badge tone="caution" label="Pending" />;
}
