import type {Feature} from '../../platform/feature';
import {sendDueReminderJob} from './notifications';
import {handlers} from './routes';

export {anonymiseDocuments} from './anonymising';

export const documents: Feature = {handlers, jobs: [sendDueReminderJob]};
