import {DRIVERS, ROLES, routes} from '@vanside/contract';
import {defineOfflineRead} from '@/shared/api';
import type {Feature} from '@/shared/navigation';
import {inspectionCourier} from './model/courier';
import {useOpenInspectionCount} from './model/useFailedInspections';
import {InspectionHistoryScreen} from './ui/InspectionHistoryScreen';
import {InspectionReportScreen} from './ui/InspectionReportScreen';
import {InspectionScreen} from './ui/InspectionScreen';
import {InspectionsPanel} from './ui/review/InspectionsPanel';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    Inspection: undefined;
    InspectionReport: {id: string};
    InspectionHistory: {driverId?: string; vanId?: string; date?: string};
  }
}

export const inspections: Feature = {
  screens: {
    Inspection: {component: InspectionScreen, roles: DRIVERS},
    InspectionReport: {component: InspectionReportScreen, roles: ROLES},
    InspectionHistory: {component: InspectionHistoryScreen, roles: ROLES},
  },
  reviewPanels: {
    inspections: {
      label: 'Inspections',
      noun: 'inspection',
      component: InspectionsPanel,
      useCount: useOpenInspectionCount,
    },
  },
  couriers: {inspection: inspectionCourier},
  offlineQueries: [defineOfflineRead(routes.listVans)],
};
