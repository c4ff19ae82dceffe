import type {Feature} from '../../platform/feature';
import {handlers} from './routes';

export {findLatestExport, saveLatestExport} from './latest-export';

export const payroll: Feature = {handlers};
