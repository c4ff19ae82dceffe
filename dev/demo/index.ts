import {sql} from '../../server/src/platform/db';
import type {Services} from '../../server/src/platform/services';
import {seedAssignments} from './assignments';
import {seedBagOrders} from './bag-orders';
import {CASTS} from './cast';
import {seedChangeLog} from './change-log';
import {seedDocuments} from './documents';
import {openDemoFleet} from './fleet';
import {seedInspections} from './inspections';
import {seedLink} from './link';
import {seedMessages} from './messages';
import {seedNotifications} from './notifications';
import {seedRequests} from './requests';
import {seedSafety} from './safety';
import {seedScores} from './scores';

const seeds = [
  seedChangeLog,
  seedAssignments,
  seedInspections,
  seedMessages,
  seedDocuments,
  seedSafety,
  seedScores,
  seedBagOrders,
  seedRequests,
  seedLink,
  seedNotifications,
];

export function seedDemo(services: Services): Promise<void> {
  // The transaction only holds a lock, so that dev servers starting together take turns.
  return services.db.transaction(async lock => {
    await lock.run(sql`select pg_advisory_xact_lock(hashtext('demo'))`);
    for (const cast of CASTS) {
      const fleet = await openDemoFleet(cast, services);
      if (!fleet) continue;
      for (const seed of seeds) await seed(fleet, services);
    }
  });
}
