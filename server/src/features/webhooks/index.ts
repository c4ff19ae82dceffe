import type {Feature} from '../../platform/feature';

export {emitWebhooks} from './events';

export const webhooks: Feature = {handlers: []};
