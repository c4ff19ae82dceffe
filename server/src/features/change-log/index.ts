import type {Feature} from '../../platform/feature';

export const changeLog: Feature = {handlers: []};
