import type {Feature} from '../../platform/feature';

export const documents: Feature = {handlers: []};
