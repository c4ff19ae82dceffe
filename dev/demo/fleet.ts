import {addDays} from '@vanside/contract';
import {insertFleet} from '../../server/src/fleet-command/fleets';
import type {Caller, FleetScope} from '../../server/src/platform/caller';
import {sql} from '../../server/src/platform/db';
import {dateIn, instantIn} from '../../server/src/platform/fleet-time';
import type {Services} from '../../server/src/platform/services';
import {seedPerson} from '../../server/test/people';
import {dispatchDeskPhone, peopleOf, type FleetCast} from './cast';

export interface DemoDriver extends Caller {
  externalId: string;
  /** What this driver has on a day they are routed, so that every feature tells the same story. */
  routeCode: string;
  vanId: string;
}

export interface DemoFleet extends FleetScope {
  name: string;
  station: string;
  dispatcher: Caller;
  hr: Caller;
  /** The driver whose day the demo tells, also first in `drivers`. */
  star: DemoDriver;
  drivers: DemoDriver[];
  today: string;
  /** A time on the fleet's clocks, some days from today. Never later than now. */
  at(daysFromToday: number, time: string): Date;
}

/** Runs at every start, so it adds only what the fleet lacks as of today. */
export type DemoSeed = (fleet: DemoFleet, services: Services) => Promise<void>;

/** Creates the fleet the first time. Undefined once its staff or drivers have been removed. */
export async function openDemoFleet(
  cast: FleetCast,
  {db, clock}: Services,
): Promise<DemoFleet | undefined> {
  const seeds = peopleOf(cast);
  const phones = seeds.map(({phone}) => phone);
  if (!(await db.first(sql`select from people where phone = any(${phones}) limit 1`))) {
    await db.transaction(async tx => {
      const {id} = await insertFleet(tx, {...cast, dispatchPhone: dispatchDeskPhone(cast)});
      for (const seed of seeds) await seedPerson(tx, id, seed);
    });
  }

  const people = await db.all<Caller & {externalId: string}>(sql`
    select person.id as person_id, person.name, role, external_id, fleet_id, timezone,
      camera_integration, gen_random_uuid() as session_id
    from people person join fleets fleet on fleet.id = person.fleet_id
    where phone = any(${phones}) and active and fleet.name = ${cast.name}
    order by array_position(${phones}, phone)`);
  const dispatcher = people.find(({role}) => role === 'Dispatcher');
  const hr = people.find(({role}) => role === 'HR');
  const drivers = people
    .filter(({role}) => role === 'Driver')
    .map((driver, index) => ({
      ...driver,
      routeCode: `CX${110 + ((32 + index * 8) % 47)}`,
      vanId: `V-${200 + ((18 + index * 22) % 47)}`,
    }));
  const [star] = drivers;
  if (!dispatcher || !hr || !star) return undefined;

  const {fleetId, timezone, cameraIntegration} = dispatcher;
  const today = dateIn(timezone, clock());
  const at: DemoFleet['at'] = (days, time) =>
    new Date(
      Math.min(
        instantIn(timezone, {date: addDays(today, days), time}).getTime(),
        clock().getTime(),
      ),
    );
  return {
    fleetId,
    timezone,
    cameraIntegration,
    name: cast.name,
    station: cast.station,
    dispatcher,
    hr,
    star,
    drivers,
    today,
    at,
  };
}
