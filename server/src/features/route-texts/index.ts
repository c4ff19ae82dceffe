import type {Feature} from '../../platform/feature';
import {scanDueRoutesJob, sendRouteTextJob} from './jobs';

export const routeTexts: Feature = {handlers: [], jobs: [scanDueRoutesJob, sendRouteTextJob]};
