import {randomUUID} from 'node:crypto';
import {INSPECTION_ITEMS, routes} from '@vanside/contract';
import type {Client} from './client';

type Driver = Client & {uploadPhoto(): Promise<string>};

/** Today's inspection of a van, with its mirrors failed. */
export async function reportCrackedMirror(driver: Driver, vanId: string) {
  const fail = {result: 'Fail' as const, note: 'Cracked', photoKeys: [await driver.uploadPhoto()]};
  const items = INSPECTION_ITEMS.map(item =>
    item === 'mirrors' ? {item, ...fail} : {item, result: 'Pass' as const},
  );
  return driver.call(routes.submitInspection, {
    body: {clientId: randomUUID(), odometer: 48_312, vanId, items},
  });
}

export const callOut = (driver: Client, startDate: string) =>
  driver.call(routes.createRequest, {
    body: {type: 'CallOut', startDate, reason: 'I have a high fever.'},
  });
