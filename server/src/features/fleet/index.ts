import type {Feature} from '../../platform/feature';
import {handlers} from './routes';

export {readFleet} from './queries';
export {saveFleetSettings} from './settings';

export const fleet: Feature = {handlers};
