import type {Feature} from '../../platform/feature';

export const bagOrders: Feature = {handlers: []};
