import {ROLES} from '@vanside/contract';
import type {Feature} from '@/shared/navigation';
import {displayMissedAlerts} from './model/displayAlerts';
import {NotificationListener} from './ui/NotificationListener';
import {NotificationsScreen} from './ui/NotificationsScreen';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    Notifications: undefined;
  }
}

export const notifications: Feature = {
  screens: {Notifications: {component: NotificationsScreen, roles: ROLES}},
  WhileSignedIn: NotificationListener,
  syncInBackground: displayMissedAlerts,
};
