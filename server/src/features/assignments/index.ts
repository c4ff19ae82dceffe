import type {Feature} from '../../platform/feature';
import {handlers} from './routes';

export {routesImporter} from './importer';
export {formatRouteDetails} from './notifications';
export {assignmentJson} from './queries';
export {openDefectsOn} from './warnings';

export const assignments: Feature = {handlers};
