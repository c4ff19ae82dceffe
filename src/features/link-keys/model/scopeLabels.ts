import type {LinkScope} from '@vanside/contract';

export const SCOPE_LABELS: Record<LinkScope, string> = {
  roster: 'Add and edit drivers',
  routing: 'Send routes',
  scores: 'Send scores',
  safety: 'Send safety events',
  payroll: 'Read payroll',
};
