import {FLEET_SETTINGS, type Fleet, type FleetSettings} from '@vanside/contract';
import type {Db} from '../../platform/db';
import {announceChange, wholeFleet} from '../../platform/live';
import {changedFields, withGiven} from '../../platform/records';
import {recordChanges, type Actor} from '../change-log';
import {lockFleet, writeSettings} from './queries';

/** An absent setting is left alone. */
export async function saveFleetSettings(
  tx: Db,
  actor: Actor,
  settings: FleetSettings,
  now: Date,
): Promise<Fleet> {
  const before = await lockFleet(tx, actor.fleetId);
  const fleet = withGiven(before, settings, FLEET_SETTINGS);
  const fields = changedFields(before, fleet, FLEET_SETTINGS);
  if (fields.length > 0) {
    await writeSettings(tx, fleet);
    await recordChanges(tx, actor, [{action: 'fleet.changed', fields}], now);
    announceChange(tx, wholeFleet(actor.fleetId), 'fleet');
  }
  return fleet;
}
