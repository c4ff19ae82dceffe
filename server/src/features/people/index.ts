import type {Feature} from '../../platform/feature';
import {handlers} from './routes';

export {rememberDeletedAccount} from './deleted-accounts';
export type {PersonPlan, PersonRow} from './plan';
export {hrStandingOf, lockRoster, requirePerson} from './queries';
export {planPeople, savePeople, savePerson} from './save';

export const people: Feature = {handlers};
