import type {Feature} from '../../platform/feature';
import {handlers} from './routes';

export {scoreImporter} from './importer';
export {recountScores} from './recount';

export const scores: Feature = {handlers};
