import {DRIVERS, routes, type RequestType} from '@vanside/contract';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type {Feature} from '@/shared/navigation';
import {usePendingCount} from './model/useApprovals';
import {ApprovalsScreen} from './ui/ApprovalsScreen';
import {NewRequestScreen} from './ui/NewRequestScreen';
import {RequestScreen} from './ui/RequestScreen';
import {RequestsScreen} from './ui/RequestsScreen';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    Approvals: undefined;
    Requests: undefined;
    NewRequest: {type?: RequestType};
    Request: {id: string};
  }
}

export const requests: Feature = {
  tabs: {Approvals: {component: ApprovalsScreen, icon: CalendarCheck, useCount: usePendingCount}},
  screens: {
    Requests: {component: RequestsScreen, roles: DRIVERS},
    NewRequest: {component: NewRequestScreen, roles: DRIVERS},
    Request: {component: RequestScreen, roles: routes.getRequest.access},
  },
};
