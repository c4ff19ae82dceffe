import {randomUUID} from 'node:crypto';
import {INSPECTION_ITEMS, addDays} from '@vanside/contract';
import type {NewItem} from '@/shared/outbox';
import type {Random} from './random';

// One inspection is allowed per day, at most 14 days back.
const MAX_INSPECTIONS_PER_DRIVER = 13;
const PHOTO = {uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg'};

export type Write = NewItem & {clientId: string; driverId: string};

function buildInspection(daysAgo: number): NewItem {
  const date = addDays(new Date().toISOString().slice(0, 10), -daysAgo);
  const items = INSPECTION_ITEMS.map(item => ({
    item,
    result: 'Pass' as const,
    note: null,
    photoNames: [],
  }));
  return {
    kind: 'inspection',
    payload: {
      date,
      performedAt: `${date}T12:00:00Z`,
      vanId: 'V-218',
      odometer: 48_207,
      location: null,
      items,
    },
  };
}

function buildBagOrder(): NewItem {
  const line = {key: 'standard', name: 'Standard tote', drawing: 'tote', count: 3} as const;
  return {kind: 'bag-order', payload: {lines: [line], note: null}};
}

function buildMessage(driverId: string, random: Random): NewItem {
  const kind = random.pickItem(['Dispatch', 'HR'] as const);
  const photos = random.nextBoolean(0.1) ? [PHOTO] : [];
  return {kind: 'message', payload: {driverId, kind, body: 'On my way'}, photos};
}

/** Returns a function that builds a driver's next write: 12 % inspections, 18 % orders, 70 % messages. */
export function createWorkload(random: Random) {
  const inspectionCounts = new Map<string, number>();

  function buildItem(driverId: string) {
    const randomFraction = random.nextFloat();
    const inspectionCount = inspectionCounts.get(driverId) ?? 0;
    if (randomFraction < 0.12 && inspectionCount < MAX_INSPECTIONS_PER_DRIVER) {
      inspectionCounts.set(driverId, inspectionCount + 1);
      return buildInspection(inspectionCount + 1);
    }
    return randomFraction < 0.3 ? buildBagOrder() : buildMessage(driverId, random);
  }

  return (driverId: string): Write => ({...buildItem(driverId), driverId, clientId: randomUUID()});
}
