import type {Feature} from '../../platform/feature';
import {handlers} from './routes';

export {createLinkKey} from './lifecycle';
export {findLinkCaller, listLinkKeys} from './queries';

export const linkKeys: Feature = {handlers};
