import type {Role} from '@vanside/contract';
import {object} from 'yup';
import {deleteAccount} from '../features/account';
import {recordChanges} from '../features/change-log';
import {savePerson} from '../features/people';
import {announceChange, wholeFleet} from '../platform/live';
import {readEnvironment, secretSetting} from '../platform/settings';
import {
  insertFleet,
  listFleets,
  requireFleet,
  requireFleetMember,
  requirePersonByPhone,
  setCameraIntegration,
} from './fleets';
import {runInTransaction} from './transaction';

interface CreateFleetOptions {
  name: string;
  timezone: string;
  dispatcherName: string;
  dispatcherPhone: string;
  camera: boolean;
}

interface AddStaffOptions {
  fleet: string;
  name: string;
  phone: string;
  role: Role;
}

interface ChangePersonOptions {
  phone: string;
  newPhone?: string;
  role?: Role;
  status?: 'active' | 'inactive';
}

export async function createFleet(options: CreateFleetOptions) {
  const {name, timezone, dispatcherName, dispatcherPhone, camera} = options;
  const fleetId = await runInTransaction(async (tx, now) => {
    const fleet = {name, timezone, cameraIntegration: camera, dispatchPhone: dispatcherPhone};
    const {id} = await insertFleet(tx, fleet);
    const dispatcher = {name: dispatcherName, phone: dispatcherPhone, role: 'Dispatcher'} as const;
    await savePerson(tx, {fleetId: id}, dispatcher, now);
    return id;
  });
  console.log(`Created ${name} (${fleetId}). ${dispatcherName} can sign in now.`);
}

export async function printFleets() {
  console.table(await runInTransaction(listFleets));
}

export async function addStaff({fleet: idOrName, ...person}: AddStaffOptions) {
  const fleetName = await runInTransaction(async (tx, now) => {
    const fleet = await requireFleet(tx, idOrName);
    await savePerson(tx, {fleetId: fleet.id}, person, now);
    return fleet.name;
  });
  console.log(`Added ${person.name} to ${fleetName}.`);
}

export async function changePerson({phone, newPhone, role, status}: ChangePersonOptions) {
  const personName = await runInTransaction(async (tx, now) => {
    const {id, fleetId, name} = await requirePersonByPhone(tx, phone);
    const active = status && status === 'active';
    await savePerson(tx, {fleetId}, {id, phone: newPhone, role, active}, now);
    return name;
  });
  console.log(`Saved ${personName}.`);
}

export async function switchCameras(state: 'on' | 'off', options: {fleet: string}) {
  const fleetName = await runInTransaction(async (tx, now) => {
    const {id: fleetId, name} = await requireFleet(tx, options.fleet);
    await setCameraIntegration(tx, fleetId, state === 'on');
    await recordChanges(
      tx,
      {fleetId},
      [{action: 'fleet.changed', fields: ['cameraIntegration']}],
      now,
    );
    announceChange(tx, wholeFleet(fleetId), 'fleet', 'safety-events');
    return name;
  });
  console.log(`Cameras are ${state} for ${fleetName}.`);
}

export async function deletePersonAccount(options: {fleet: string; person: string}) {
  const {SECRET} = readEnvironment(object({SECRET: secretSetting}), process.env);
  const personName = await runInTransaction(async (tx, now) => {
    const {id: fleetId} = await requireFleet(tx, options.fleet);
    const {id, name} = await requireFleetMember(tx, fleetId, options.person);
    await deleteAccount(tx, {fleetId}, id, {secret: SECRET, now});
    return name;
  });
  console.log(`Deleted the account of ${personName}.`);
}
