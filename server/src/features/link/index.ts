import type {Feature} from '../../platform/feature';

export const link: Feature = {handlers: []};
