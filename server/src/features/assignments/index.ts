import type {Feature} from '../../platform/feature';
import {handlers} from './routes';

export {routeInWords} from './notices';
export {planAssignments, type AssignmentPlan, type AssignmentRow} from './plan';
export {assignmentJson} from './queries';
export {saveAssignments} from './save';
export {findAssignmentWarnings, openDefectsOn} from './warnings';

export const assignments: Feature = {handlers};
