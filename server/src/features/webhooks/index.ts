import type {Feature} from '../../platform/feature';
import {deliverWebhooksJob} from './delivery-job';
import {deleteExpiredDeliveriesJob} from './delivery-log';
import {handlers} from './routes';

export {emitWebhooks} from './events';
export {deriveSigningSecret} from './sender';
export {listWebhooks} from './subscriptions';

export const webhooks: Feature = {handlers, jobs: [deliverWebhooksJob, deleteExpiredDeliveriesJob]};
