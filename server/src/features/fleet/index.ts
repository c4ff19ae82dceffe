import type {Feature} from '../../platform/feature';
import {handlers} from './routes';

export {saveFleetSettings} from './settings';

export const fleet: Feature = {handlers};
