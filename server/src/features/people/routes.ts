import {routes} from '@vanside/contract';
import {handle} from '../../platform/http';
import {recordChanges} from '../change-log';
import {applyBatch} from '../imports';
import {clearSignInLock, signInLockedUntil} from '../sign-in';
import {rosterImporter} from './importer';
import {listDriverNames, listPeople, requirePerson} from './queries';
import {savePerson} from './save';

export const handlers = [
  handle(routes.listPeople, ({caller, query}, {db}) => listPeople(db, caller, query)),

  handle(routes.listDriverNames, async ({caller}, {db}) => ({
    drivers: await listDriverNames(db, caller),
  })),

  handle(routes.addPerson, ({caller, body, now}, {db}) =>
    db.transaction(tx => savePerson(tx, caller, body, now)),
  ),

  handle(routes.getPerson, async ({caller, params, now}, {db, settings}) => {
    const person = await requirePerson(db, caller, params.id);
    return {
      ...person,
      signInLockedUntil:
        person.phone && (await signInLockedUntil(db, settings.secret, person.phone, now)),
    };
  }),

  handle(routes.updatePerson, ({caller, params, body, now}, {db}) =>
    db.transaction(tx => savePerson(tx, caller, {...body, id: params.id}, now)),
  ),

  handle(routes.clearSignInLock, ({caller, params, now}, {db, settings}) =>
    db.transaction(async tx => {
      const {id, phone} = await requirePerson(tx, caller, params.id);
      if (!phone) return;
      await clearSignInLock(tx, settings.secret, phone);
      await recordChanges(tx, caller, [{action: 'person.unlocked', personId: id}], now);
    }),
  ),

  handle(routes.linkPeople, (call, services) => applyBatch(rosterImporter, call, services)),
];
