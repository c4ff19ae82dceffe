import {routes} from '@vanside/contract';
import {found} from '../../platform/errors';
import {handle} from '../../platform/http';
import {createPayrollFile} from './files';
import {saveLatestExport} from './latest-export';
import {listPayrollEntries} from './queries';

const BYTE_ORDER_MARK = '\ufeff';

export const handlers = [
  handle(routes.getPayroll, async ({caller: {fleetId}, query}, {db}) => ({
    ...query,
    items: await listPayrollEntries(db, {fleetId}, query),
  })),

  handle(routes.exportPayroll, async ({caller, query, now, response}, {db}) => {
    const {name, content} = await createPayrollFile(db, caller.fleetId, query);
    await saveLatestExport(db, caller, query, now);
    // Excel needs the byte order mark to decode accented names as UTF-8.
    response.attachment(name).send(query.format === 'csv' ? BYTE_ORDER_MARK + content : content);
  }),

  handle(routes.getMyPayDays, async ({caller: {fleetId, personId}, query}, {db}) => {
    const [entry] = await listPayrollEntries(db, {fleetId, driverId: personId}, query);
    return found(entry, 'driver');
  }),

  handle(routes.getLinkPayroll, async ({caller, query, now, response}, {db}) => {
    const {from, to, format} = query;
    if (format === 'json') {
      const items = await listPayrollEntries(db, {fleetId: caller.fleetId}, query);
      await saveLatestExport(db, caller, query, now);
      return {from, to, items};
    }
    const {name, content} = await createPayrollFile(db, caller.fleetId, {...query, format});
    await saveLatestExport(db, caller, query, now);
    response.attachment(name).send(content);
    return undefined;
  }),
];
