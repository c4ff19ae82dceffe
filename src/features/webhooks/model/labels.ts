import {
  countOf,
  type Webhook,
  type WebhookDelivery,
  type WebhookDeliveryError,
} from '@vanside/contract';
import type {Tone} from '@/components/ui/theme';

interface BadgeContent {
  label: string;
  tone: Tone;
}

export const EVENT_LABELS: Record<WebhookDelivery['type'], string> = {
  'time_off.decided': 'Time off decided',
  'call_out.made': 'Call-out made',
  'inspection.failed': 'Inspection failed',
  'document.signed': 'Document signed',
  'person.deactivated': 'Person deactivated',
  'webhook.test': 'Test event',
};

/** "https://user@hooks.example.com/in" → "hooks.example.com". */
export const formatHost = (url: string) => /\/\/(?:[^/?#]*@)?([^/?#]+)/.exec(url)?.[1] ?? url;

export function getWebhookBadge({
  lastAttemptAt,
  lastAttemptFailed,
  failedCount,
}: Webhook): BadgeContent {
  if (lastAttemptFailed) return {label: 'Failing', tone: 'danger'};
  if (failedCount > 0) return {label: `${failedCount} missed`, tone: 'caution'};
  return lastAttemptAt ? {label: 'Working', tone: 'good'} : {label: 'No events', tone: 'neutral'};
}

export function getDeliveryBadge({status, nextAttemptAt}: WebhookDelivery): BadgeContent {
  if (status === 'delivered') return {label: 'Delivered', tone: 'good'};
  if (status === 'failed') return {label: 'Failed', tone: 'danger'};
  return nextAttemptAt ? {label: 'Retrying', tone: 'caution'} : {label: 'Sending…', tone: 'info'};
}

const ERROR_MESSAGES: Record<WebhookDeliveryError, string> = {
  http_status: "Your system didn't accept it.",
  timeout: 'Your system took too long to answer.',
  connection: "We couldn't connect. Check the address and its certificate.",
  forbidden_address: 'That address is private. Vanside sends only to public https addresses.',
};

export function formatDeliveryError({error, responseStatus}: WebhookDelivery): string | null {
  if (!error) return null;
  const message = ERROR_MESSAGES[error];
  return responseStatus ? `${message} It answered with code ${responseStatus}.` : message;
}

export const formatFailedCount = (failedCount: number) =>
  `${countOf(failedCount, 'event')} never reached your system.`;
