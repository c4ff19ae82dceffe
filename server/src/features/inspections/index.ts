import type {Feature} from '../../platform/feature';

export const inspections: Feature = {handlers: []};
