import type {Feature} from '../../platform/feature';
import {handlers} from './routes';

export const connections: Feature = {handlers};
