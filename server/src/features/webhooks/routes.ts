import {INVALID_WEBHOOK_URL, routes} from '@vanside/contract';
import {invalid} from '../../platform/errors';
import {handle} from '../../platform/http';
import {hasAllowedScheme} from '../../platform/outbound';
import type {Settings} from '../../platform/settings';
import {listDeliveries, resendDelivery, resendFailedDeliveries} from './delivery-log';
import {emitTestEvent} from './events';
import {deriveSigningSecret} from './sender';
import {createWebhook, deleteWebhook, listWebhooks, updateWebhook} from './subscriptions';

function validateUrl(url: string, settings: Settings) {
  if (!hasAllowedScheme(url, settings)) throw invalid(INVALID_WEBHOOK_URL, 'url');
}

export const handlers = [
  handle(routes.createWebhook, async ({caller, body, now}, {db, settings}) => {
    validateUrl(body.url, settings);
    const webhook = await db.transaction(tx => createWebhook(tx, caller, body, now));
    return {...webhook, secret: deriveSigningSecret(settings, webhook.id)};
  }),

  handle(routes.listWebhooks, async ({caller}, {db}) => ({
    items: await listWebhooks(db, caller.fleetId),
  })),

  handle(routes.updateWebhook, async ({caller, params, body, now}, {db, settings}) => {
    validateUrl(body.url, settings);
    return db.transaction(tx => updateWebhook(tx, caller, params.id, body, now));
  }),

  handle(routes.deleteWebhook, ({caller, params, now}, {db}) =>
    db.transaction(tx => deleteWebhook(tx, caller, params.id, now)),
  ),

  handle(routes.testWebhook, ({caller, params, now}, {db}) =>
    db.transaction(tx => emitTestEvent(tx, caller.fleetId, params.id, now)),
  ),

  handle(routes.resendFailedWebhookDeliveries, ({caller, params}, {db}) =>
    db.transaction(tx => resendFailedDeliveries(tx, caller.fleetId, params.id)),
  ),

  handle(routes.listWebhookDeliveries, ({caller, params, query}, {db}) =>
    listDeliveries(db, caller.fleetId, params.id, query),
  ),

  handle(routes.resendWebhookDelivery, ({caller, params}, {db}) =>
    db.transaction(tx => resendDelivery(tx, caller.fleetId, params.id)),
  ),
];
