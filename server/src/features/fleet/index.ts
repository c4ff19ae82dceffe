import type {Feature} from '../../platform/feature';

export const fleet: Feature = {handlers: []};
