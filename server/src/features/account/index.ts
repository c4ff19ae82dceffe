import type {Feature} from '../../platform/feature';
import {sweepDeletedAccountJob} from './deletion';
import {handlers} from './routes';

export {deleteAccount} from './deletion';

export const account: Feature = {handlers, jobs: [sweepDeletedAccountJob]};
