import type {Feature} from '../../platform/feature';

export const messages: Feature = {handlers: []};
