import type {Feature} from '../../platform/feature';
import {deleteExpiredSignInsJob} from './jobs';
import {handlers} from './routes';

export {clearSignInLock, signInLockedUntil} from './queries';
export {createSessionChecks} from './session-checks';
export {endSessionsOf, openSession} from './sessions';

export const signIn: Feature = {handlers, jobs: [deleteExpiredSignInsJob]};
