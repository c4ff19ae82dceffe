import type {Feature} from '../../platform/feature';

export const assignments: Feature = {handlers: []};
