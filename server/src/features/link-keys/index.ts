import type {Feature} from '../../platform/feature';

export {findLinkCaller} from './queries';

export const linkKeys: Feature = {handlers: []};
