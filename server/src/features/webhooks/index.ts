import type {Feature} from '../../platform/feature';
import {deliverWebhooks} from './delivery-job';
import {deleteExpiredDeliveries} from './delivery-log';
import {handlers} from './routes';

export {emitWebhooks} from './events';
export {deriveSigningSecret} from './sender';
export {listWebhooks} from './subscriptions';

export const webhooks: Feature = {handlers, jobs: [deliverWebhooks, deleteExpiredDeliveries]};
