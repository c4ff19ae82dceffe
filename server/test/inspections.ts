import {randomUUID} from 'node:crypto';
import {INSPECTION_ITEMS, type InspectionItem, type NewInspection} from '@vanside/contract';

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
