import type {Feature} from '../../platform/feature';
import {enqueueDueRouteTexts, sendRouteTextJob} from './jobs';

export const routeTexts: Feature = {
  handlers: [],
  jobs: [
    sendRouteTextJob,
    // A periodic scan adds nothing to a route import, and follows changes of toggle and time zone.
    {
      name: 'enqueue-route-texts',
      schedule: '* * * * *',
      maxAttempts: 1,
      run: (_payload, services) => enqueueDueRouteTexts(services),
    },
  ],
};
