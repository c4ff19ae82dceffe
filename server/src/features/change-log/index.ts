import type {Feature} from '../../platform/feature';
import {handlers} from './routes';

export {recordChanges, type Actor, type Change} from './queries';

export const changeLog: Feature = {handlers};
