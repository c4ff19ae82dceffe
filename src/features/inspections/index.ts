import type {Feature} from '@/shared/navigation';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    Inspection: undefined;
    InspectionReport: {id: string};
    InspectionHistory: {driverId?: string; vanId?: string};
  }
}

export const inspections: Feature = {};
