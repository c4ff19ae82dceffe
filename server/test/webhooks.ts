import {WEBHOOK_EVENT_TYPES, routes, type WebhookEventType} from '@vanside/contract';
import {Webhook} from 'standardwebhooks';
import {onTestFinished} from 'vitest';
import type {Client} from './client';
import {startListener} from './listener';

/** Starts a loopback listener and subscribes it to `events`. It stops when the test finishes. */
export async function startWebhookReceiver(
  staff: Client,
  events: WebhookEventType[] = [...WEBHOOK_EVENT_TYPES],
) {
  let responseStatus = 204;
  const listener = await startListener((_request, response) =>
    response.writeHead(responseStatus).end(),
  );
  const webhook = await staff.call(routes.createWebhook, {body: {url: listener.url, events}});
  const params = {id: webhook.id};
  onTestFinished(async () => {
    // Cancels pending retries, which would otherwise target the released port.
    await staff.attempt(routes.deleteWebhook, {params});
    await listener.stop();
  });

  return {
    ...listener,
    webhook,
    setResponseStatus(status: number) {
      responseStatus = status;
    },
    sendTest: () => staff.call(routes.testWebhook, {params}),
    listDeliveries: async () => (await staff.call(routes.listWebhookDeliveries, {params})).items,
    /** Throws if any request's signature is invalid. */
    getVerifiedPayloads: () =>
      listener.requests.map(({body, headers}) => new Webhook(webhook.secret).verify(body, headers)),
  };
}
