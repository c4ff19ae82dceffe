import {SECOND_MS, type WebhookDeliveryError} from '@vanside/contract';
import {isCancel} from 'axios';
import {Webhook} from 'standardwebhooks';
import {ForbiddenAddress, sendOutboundRequest} from '../../platform/outbound';
import {keyedHash} from '../../platform/secrets';
import type {Settings} from '../../platform/settings';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export interface OutgoingDelivery {
  id: string;
  webhookId: string;
  url: string;
  type: string;
  data: object;
  createdAt: string;
}

export interface AttemptResult {
  responseStatus: number | null;
  error: WebhookDeliveryError | null;
}

/** Derived rather than stored, so that a database dump is not enough to forge a signature. */
export function deriveSigningSecret({secret}: Settings, webhookId: string): string {
  const key = Buffer.from(keyedHash(secret, 'webhook', webhookId), 'base64url');
  return `whsec_${key.toString('base64')}`;
}

function classifyError(error: unknown): WebhookDeliveryError {
  if (error instanceof ForbiddenAddress) return 'forbidden_address';
  return isCancel(error) ? 'timeout' : 'connection';
}

/** Makes one attempt, signed with `now` as its timestamp. A network error is returned, not thrown. */
export async function sendDelivery(
  {id, webhookId, url, type, data, createdAt}: OutgoingDelivery,
  settings: Settings,
  now: Date,
): Promise<AttemptResult> {
  const body = Buffer.from(JSON.stringify({type, timestamp: createdAt, data}));
  const signer = new Webhook(deriveSigningSecret(settings, webhookId));
  const headers = {
    'Content-Type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(now.getTime() / SECOND_MS)),
    'webhook-signature': signer.sign(id, now, body),
  };

  try {
    const request = {url, body, headers, timeoutMs: REQUEST_TIMEOUT_MS};
    const {status, body: responseBody} = await sendOutboundRequest(request, settings);
    responseBody.destroy();
    return {responseStatus: status, error: status >= 200 && status < 300 ? null : 'http_status'};
  } catch (error) {
    return {responseStatus: null, error: classifyError(error)};
  }
}
