import type {Feature} from '../../platform/feature';
import {handlers} from './routes';

export {rememberDeletedAccount} from './deleted-accounts';
export {rosterImporter} from './importer';
export {lockRoster, requireDriver, requirePerson, selectHrStanding} from './queries';
export {savePerson} from './save';

export const people: Feature = {handlers};
