export const INSPECTION_ITEMS = [
  'tires',
  'lights',
  'mirrors',
  'fluids',
  'bodyDamage',
  'cleanliness',
] as const;
export type InspectionItem = (typeof INSPECTION_ITEMS)[number];

export const ITEM_LABELS: Record<InspectionItem, string> = {
  tires: 'Tires',
  lights: 'Lights',
  mirrors: 'Mirrors',
  fluids: 'Fluids',
  bodyDamage: 'Body damage',
  cleanliness: 'Cleanliness',
};

/** "Mirrors, body damage". */
export function itemsInWords(items: readonly InspectionItem[]): string {
  const labels = [...new Set(items)].map(item => ITEM_LABELS[item]);
  return labels.map((label, index) => (index === 0 ? label : label.toLowerCase())).join(', ');
}

export const ITEM_RESULTS = ['Pass', 'Fail'] as const;
export type ItemResult = (typeof ITEM_RESULTS)[number];

export const hasFailed = ({result}: {result?: ItemResult | null}) => result === 'Fail';

export const DEFECT_RESOLUTIONS = ['Repaired', 'NoRepairNeeded'] as const;
export type DefectResolution = (typeof DEFECT_RESOLUTIONS)[number];

export const OLDEST_INSPECTION_DAYS = 14;

const MOST_MILES_BETWEEN_INSPECTIONS = 500;

/** A reading that is more likely a slip of the thumb than the truth, and worth a second look. */
export const isOdometerDoubtful = (reading: number, lastReading: number) =>
  reading < lastReading || reading > lastReading + MOST_MILES_BETWEEN_INSPECTIONS;
