import {routes} from '@vanside/contract';
import {handle} from '../../platform/http';
import {listChanges} from './queries';

export const handlers = [
  handle(routes.listChanges, ({caller, query}, {db}) => listChanges(db, caller, query)),
];
