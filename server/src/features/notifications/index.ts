import type {Feature} from '../../platform/feature';
import {sendPushesJob} from './push-job';
import {deleteExpiredNotifications} from './queries';
import {handlers} from './routes';

export {notify, notifyStaff} from './notify';
export {markSubjectRead} from './read-state';

export const notifications: Feature = {
  handlers,
  jobs: [
    sendPushesJob,
    {
      name: 'delete-expired-notifications',
      schedule: '23 9 * * *',
      run: (_payload, {db, clock}) => deleteExpiredNotifications(db, clock()),
    },
  ],
};
