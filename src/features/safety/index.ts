import {ROLES} from '@vanside/contract';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {Feature} from '@/shared/navigation';
import {useDisputeCount, useUnreviewedCount} from './model/useEventCounts';
import {SafetyEventScreen} from './ui/detail/SafetyEventScreen';
import {SafetyEventsScreen} from './ui/list/SafetyEventsScreen';
import {SafetyScreen} from './ui/list/SafetyScreen';
import {StaffEventList} from './ui/list/StaffEventList';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    Safety: undefined;
    SafetyEvent: {id: string};
    SafetyEvents: {driverId?: string; weekStart?: string};
  }
}

export const safety: Feature = {
  tabs: {Safety: {component: SafetyScreen, icon: ShieldCheck, useCount: useUnreviewedCount}},
  screens: {
    SafetyEvent: {component: SafetyEventScreen, roles: ROLES},
    SafetyEvents: {component: SafetyEventsScreen, roles: ROLES},
  },
  reviewPanels: {
    safety: {
      label: 'Safety',
      noun: 'dispute',
      component: StaffEventList,
      useCount: useDisputeCount,
    },
  },
};
