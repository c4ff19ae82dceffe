import type {Feature} from '../../platform/feature';
import {remindOfDueDate} from './notices';
import {handlers} from './routes';

export {anonymiseDocuments} from './anonymising';

export const documents: Feature = {handlers, jobs: [remindOfDueDate]};
