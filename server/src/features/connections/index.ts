import type {Feature} from '../../platform/feature';

export const connections: Feature = {handlers: []};
