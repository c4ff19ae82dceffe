import type {NotificationKind} from '@vanside/contract';

/** Each kind's Android channel, as the system settings name it. */
export const CHANNEL_NAMES: Record<NotificationKind, string> = {
  route: 'Route updates',
  safety: 'Safety alerts',
  hr: 'HR requests',
  message: 'Messages',
  document: 'Documents',
  score: 'Weekly scores',
  'bag-order': 'Bag orders',
  inspection: 'Failed inspections',
  'call-out': 'Call-outs',
};
