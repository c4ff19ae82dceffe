import type {AnnouncementAudience, Thread} from '@vanside/contract';
import {formatWave} from '@/entities/assignment';
import type {OutboxItem} from '@/shared/outbox';

const DELETED_ACCOUNT_NAME = /^Former (driver|staff)$/;

/** "Luis Ortega" becomes "Luis". The placeholder name of a deleted account is not shortened. */
export const formatSenderName = (name: string) =>
  DELETED_ACCOUNT_NAME.test(name) ? name : name.replace(/\s.*/, '');

export const formatExcerpt = (body: string) => body.trim().replace(/\s+/g, ' ') || 'Photo';

export function formatQueuedPreview({parkedReason, payload}: OutboxItem<'message'>): string {
  return `${parkedReason ? 'Not sent' : 'Sending'}: ${formatExcerpt(payload.body)}`;
}

export function formatThreadPreview({preview, driverId}: Thread, userId: string) {
  if (!preview) return undefined;
  const excerpt = formatExcerpt(preview.body);
  if (preview.senderId === userId) return `You: ${excerpt}`;
  if (preview.senderId === driverId) return excerpt;
  return `${formatSenderName(preview.senderName)}: ${excerpt}`;
}

export function formatAudience({audience, wave}: AnnouncementAudience): string {
  if (audience === 'Everyone') return 'Everyone';
  if (audience === 'Routed') return 'Routed today';
  return formatWave(wave ?? '');
}
