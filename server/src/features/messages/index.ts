import type {Feature} from '../../platform/feature';
import {frames} from './frames';
import {handlers} from './routes';

export const messages: Feature = {handlers, frames};
