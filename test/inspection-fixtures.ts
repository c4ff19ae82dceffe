import {INSPECTION_ITEMS, type Inspection} from '@vanside/contract';
import type {NewItem} from '@/shared/outbox';
import type {TestPhone} from './test-phone';

export const INSPECTION_DATE = '2027-01-07';
/** 9:00 AM on `INSPECTION_DATE` in the test fleet's time zone. */
export const PERFORMED_AT = '2027-01-07T17:00:00.000Z';

export const buildInspection = (overrides: Partial<Inspection> = {}): Inspection => ({
  id: 'inspection-1',
  clientId: 'client-1',
  driverId: 'maya',
  driverName: 'Maya Torres',
  date: INSPECTION_DATE,
  vanId: 'V-218',
  odometer: 48_312,
  items: INSPECTION_ITEMS.map(item => ({item, result: 'Pass', note: null, photoKeys: []})),
  defects: [],
  hasOpenDefects: false,
  location: null,
  performedAt: PERFORMED_AT,
  createdAt: PERFORMED_AT,
  arrivedLate: false,
  ...overrides,
});

/** Builds an outbox item and stores its photos on `phone`. With any photos, the mirrors fail. */
export function createOutboxInspection(phone: TestPhone, photoNames: string[]): NewItem {
  photoNames.forEach(name => phone.files.add(name));
  return {
    kind: 'inspection',
    photos: photoNames.map(storedName => ({storedName, type: 'image/jpeg'})),
    payload: {
      date: INSPECTION_DATE,
      performedAt: PERFORMED_AT,
      vanId: 'V-218',
      odometer: 48_312,
      location: null,
      items: INSPECTION_ITEMS.map(item =>
        item === 'mirrors' && photoNames.length > 0
          ? {item, result: 'Fail', note: 'Cracked glass', photoNames}
          : {item, result: 'Pass', note: null, photoNames: []},
      ),
    },
  };
}
