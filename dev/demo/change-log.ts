import {recordChanges} from '../../server/src/features/change-log';
import {saveFleetSettings} from '../../server/src/features/fleet';
import {sql} from '../../server/src/platform/db';
import type {DemoSeed} from './fleet';

export const seedChangeLog: DemoSeed = ({fleetId, dispatcher, hr, drivers, at}, {db}) =>
  db.transaction(async tx => {
    const isSeeded = await tx.first(
      sql`select from change_log where fleet_id = ${fleetId} limit 1`,
    );
    const [earlierHireId, latestHireId] = drivers.slice(-2).map(({personId}) => personId);
    if (isSeeded || !latestHireId) return;

    const added = {action: 'person.added', role: 'Driver'} as const;
    await saveFleetSettings(tx, dispatcher, {leadMinutes: 30}, at(-12, '07:05'));
    await recordChanges(tx, dispatcher, [{...added, personId: earlierHireId}], at(-12, '15:20'));
    await recordChanges(tx, dispatcher, [{...added, personId: latestHireId}], at(-4, '11:42'));
    await recordChanges(
      tx,
      hr,
      [{action: 'person.changed', personId: latestHireId, fields: ['phone', 'payrollId']}],
      at(-4, '14:08'),
    );
    await recordChanges(
      tx,
      dispatcher,
      [{action: 'person.unlocked', personId: earlierHireId}],
      at(-1, '08:31'),
    );
  });
