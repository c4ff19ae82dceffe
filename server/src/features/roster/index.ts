import type {Feature} from '../../platform/feature';
import {handlers} from './routes';

export const roster: Feature = {handlers};
