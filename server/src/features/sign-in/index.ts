import type {Feature} from '../../platform/feature';
import {forgetOldSignIns} from './queries';
import {handlers} from './routes';

export {clearSignInLock, signInLockedUntil} from './queries';
export {createSessionChecks} from './session-checks';
export {endSessionsOf, openSession} from './sessions';

export const signIn: Feature = {
  handlers,
  jobs: [
    {
      name: 'forget-old-sign-ins',
      schedule: '7 * * * *',
      run: (_payload, {db, clock}) => forgetOldSignIns(db, clock()),
    },
  ],
};
