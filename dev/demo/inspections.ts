import {join} from 'node:path';
import sharp from 'sharp';
import {resolveDefect} from '../../server/src/features/inspections/defects';
import {submitInspection} from '../../server/src/features/inspections/submit';
import {storePhoto} from '../../server/src/features/media';
import {sql} from '../../server/src/platform/db';
import {inspectionReport} from '../../server/test/inspections';
import type {DemoSeed} from './fleet';

const MILES_A_DAY = 105;
const STATION_LOT = {latitude: 47.4124, longitude: -122.2559, accuracy: 20};

// Places in the fleet's list of drivers.
const STILL_DUE_TODAY = [0, 1, 2, 4, 7, 16];

const PICTURES = {
  mirrors: '../preview/stand-ins/camera-scene.svg',
  tires: 'photos/tires.svg',
  lights: 'photos/lights.svg',
};

const FAULTS: {
  place: number;
  day: number;
  item: keyof typeof PICTURES;
  note: string;
  repair?: string;
}[] = [
  {
    place: 5,
    day: -9,
    item: 'tires',
    note: 'Front left is losing air',
    repair: 'Plugged and refilled',
  },
  {place: 1, day: -2, item: 'mirrors', note: 'Passenger mirror is cracked'},
  {place: 1, day: -1, item: 'mirrors', note: 'Mount is loose, glass shakes'},
  {
    place: 0,
    day: -1,
    item: 'lights',
    note: 'Right brake light is out',
    repair: 'New bulb and lens',
  },
  {place: 6, day: 0, item: 'tires', note: 'Nail in the rear right tire, holding air so far'},
];

/** What each driver's van read on the day before the fleet was created. */
const firstReadingOf = (place: number) =>
  48_207 + ((place * 7_919) % 30_000) * (place % 2 ? -1 : 1);

const seedFaults: DemoSeed = async (fleet, services) => {
  const {db} = services;
  if (await db.first(sql`select from defects where fleet_id = ${fleet.fleetId} limit 1`)) return;

  for (const {place, day, item, note, repair} of FAULTS) {
    const driver = fleet.drivers[place];
    if (!driver) continue;
    const picture = await sharp(join(import.meta.dirname, PICTURES[item]))
      .jpeg()
      .toBuffer();
    const report = inspectionReport(
      {
        vanId: driver.vanId,
        odometer: firstReadingOf(place) + (day + 1) * MILES_A_DAY,
        location: STATION_LOT,
      },
      {[item]: {note, photoKeys: [await storePhoto(driver, picture, services)]}},
    );
    const {inspection} = await submitInspection(db, driver, report, fleet.at(day, '09:13'));

    const [defect] = inspection.defects;
    if (!defect || !repair) continue;
    const outcome = {resolution: 'Repaired', note: repair} as const;
    await db.transaction(tx =>
      resolveDefect(tx, fleet.dispatcher, defect.id, outcome, fleet.at(day, '20:40')),
    );
  }
};

/** An inspection with no fault for every route that has none yet. */
const seedPasses: DemoSeed = async ({fleetId, drivers, timezone, today}, {db, clock}) => {
  const items = inspectionReport().items.map(entry => ({...entry, note: null, photoKeys: []}));
  const vans = drivers.map(({personId}, place) => ({
    personId,
    place,
    reading: firstReadingOf(place),
  }));

  await db.run(sql`
    insert into inspections (fleet_id, driver_id, client_id, date, van_id, odometer, items,
      fail_count, location, performed_at, created_at)
    select fleet.id, driver_id, gen_random_uuid(), date, van_id,
      reading + (date + 1 - (fleet.created_at at time zone ${timezone})::date) * ${MILES_A_DAY},
      ${JSON.stringify(items)}, 0, ${STATION_LOT}, done, done
    from assignments
    join fleets fleet on fleet.id = fleet_id
    join json_to_recordset(${JSON.stringify(vans)}) van("personId" uuid, place integer, reading integer)
      on "personId" = driver_id,
    least((date + shift_start - make_interval(mins => 20 + place)) at time zone ${timezone}, ${clock()}) done
    where fleet.id = ${fleetId}
      and (date < ${today} or date = ${today} and place <> all(${STILL_DUE_TODAY}))
    on conflict do nothing`);
};

export const seedInspections: DemoSeed = async (fleet, services) => {
  await seedFaults(fleet, services);
  await seedPasses(fleet, services);
};
