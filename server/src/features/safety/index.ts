import type {Feature} from '../../platform/feature';
import {downloadClipJob} from './clip-download';
import {handlers} from './routes';

export {safetyEventImporter} from './importer';

export const safety: Feature = {handlers, jobs: [downloadClipJob]};
