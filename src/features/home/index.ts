import {routes} from '@vanside/contract';
import House from 'lucide-react-native/icons/house';
import {defineOfflineRead} from '@/shared/api';
import type {Feature} from '@/shared/navigation';
import {HomeScreen} from './ui/HomeScreen';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    Home: undefined;
  }
}

export const home: Feature = {
  tabs: {Home: {component: HomeScreen, icon: House}},
  offlineQueries: [defineOfflineRead(routes.getToday)],
};
