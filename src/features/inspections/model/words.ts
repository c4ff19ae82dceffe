import {formatNumber, type DefectResolution} from '@vanside/contract';

export const RESOLUTION_LABELS: Record<DefectResolution, string> = {
  Repaired: 'Repaired',
  NoRepairNeeded: 'No repair needed',
};

export const vanInWords = (vanId: string | null) => (vanId ? `Van ${vanId}` : 'No van named');

export const milesInWords = (odometer: number) => `${formatNumber(odometer)}\u00a0mi`;
