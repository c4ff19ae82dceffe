import type {Feature} from '../../platform/feature';
import {handlers} from './routes';

export {findLinkCaller, listLinkKeys} from './queries';

export const linkKeys: Feature = {handlers};
