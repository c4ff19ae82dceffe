import type {Feature} from '../../platform/feature';

export {notify, notifyStaff} from './notify';

export const notifications: Feature = {handlers: []};
