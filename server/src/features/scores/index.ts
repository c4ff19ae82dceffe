import type {Feature} from '../../platform/feature';

export const scores: Feature = {handlers: []};
