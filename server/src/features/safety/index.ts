import type {Feature} from '../../platform/feature';

export const safety: Feature = {handlers: []};
