import type {Feature} from '../../platform/feature';
import {deleteExpiredNotificationsJob, sendPushesJob} from './jobs';
import {handlers} from './routes';

export {notify, notifyStaff, type Notice} from './notify';
export {markSubjectRead} from './read-state';

export const notifications: Feature = {
  handlers,
  jobs: [sendPushesJob, deleteExpiredNotificationsJob],
};
