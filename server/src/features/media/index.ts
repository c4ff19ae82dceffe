import type {Feature} from '../../platform/feature';
import {handlers} from './routes';
import {deleteUnattachedMediaJob, removeMediaFilesJob} from './storage';

export {attachMedia, registerMedia} from './queries';
export {discardMedia, storePhoto} from './storage';

export const media: Feature = {handlers, jobs: [removeMediaFilesJob, deleteUnattachedMediaJob]};
