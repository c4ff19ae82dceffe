import {randomUUID} from 'node:crypto';
import {INSPECTION_ITEMS, routes, type InspectionItem, type NewInspection} from '@vanside/contract';
import type {PersonClient} from './person-client';

type Faults = Partial<Record<InspectionItem, {note?: string; photoKeys?: string[]}>>;

/** A report in which everything passes but `faults`. */
export function inspectionReport(
  details: Partial<NewInspection> = {},
  faults: Faults = {},
): NewInspection {
  return {
    clientId: randomUUID(),
    odometer: 48_207,
    items: INSPECTION_ITEMS.map(item => ({
      item,
      result: faults[item] ? 'Fail' : 'Pass',
      ...faults[item],
    })),
    ...details,
  };
}

export async function reportCrackedMirror(driver: PersonClient, vanId: string) {
  const mirrors = {note: 'Cracked', photoKeys: [await driver.uploadPhoto()]};
  return driver.call(routes.submitInspection, {body: inspectionReport({vanId}, {mirrors})});
}
