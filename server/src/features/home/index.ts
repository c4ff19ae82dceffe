import type {Feature} from '../../platform/feature';
import {handlers} from './routes';

export const home: Feature = {handlers};
